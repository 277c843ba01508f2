import type {
  PasskeyCreateResult,
  PasskeyGetResult,
} from 'react-native-passkey';
import type {
  PasskeyFailure,
  PasskeysService,
} from '../../src/services/passkeys/passkeys-service';

const FAILURE_BY_ERROR_NAME: Record<string, PasskeyFailure> = {
  NotAllowedError: 'canceled',
  InvalidStateError: 'duplicate',
};

function classifyError(error: unknown): PasskeyFailure {
  const errorName = error instanceof DOMException ? error.name : '';
  return FAILURE_BY_ERROR_NAME[errorName] ?? 'failed';
}

/** The browser's own WebAuthn. It works only while the page is at the server's PUBLIC_URL. */
export const browserPasskeys: PasskeysService = {
  isSupported: () =>
    Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),

  async createPasskey(options) {
    try {
      const credential = await navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      });
      const { id, response }: PasskeyCreateResult = JSON.parse(
        JSON.stringify(credential),
      );
      return {
        credential: {
          credentialId: id,
          clientDataJson: response.clientDataJSON,
          attestationObject: response.attestationObject,
        },
      };
    } catch (error) {
      return { failure: classifyError(error) };
    }
  },

  async getAssertion(options) {
    try {
      const credential = await navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      });
      const { id, response }: PasskeyGetResult = JSON.parse(
        JSON.stringify(credential),
      );
      return {
        credential: {
          credentialId: id,
          clientDataJson: response.clientDataJSON,
          authenticatorData: response.authenticatorData,
          signature: response.signature,
        },
      };
    } catch (error) {
      return { failure: classifyError(error) };
    }
  },
};
