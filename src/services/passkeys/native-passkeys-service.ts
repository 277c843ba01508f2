import { Passkey } from 'react-native-passkey';
import { z } from 'zod';
import type { PasskeyFailure, PasskeysService } from './passkeys-service';

const FAILURE_BY_ERROR_NAME: Record<string, PasskeyFailure> = {
  UserCancelled: 'canceled',
  CredentialAlreadyExists: 'duplicate',
  NoCreateOption: 'noProvider',
  NotSupported: 'noProvider',
  NoCredentials: 'noPasskey',
};

// The library rejects with a plain object.
const libraryErrorSchema = z.object({ error: z.string() });

function classifyError(error: unknown): PasskeyFailure {
  const errorName = libraryErrorSchema.safeParse(error).data?.error ?? '';
  return FAILURE_BY_ERROR_NAME[errorName] ?? 'failed';
}

export const nativePasskeys: PasskeysService = {
  isSupported: () => Passkey.isSupported(),

  async createPasskey(options) {
    try {
      const { id, response } = await Passkey.create(options);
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
      const { id, response } = await Passkey.get(options);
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
