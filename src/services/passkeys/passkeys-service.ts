import type {
  PasskeyCreateRequest,
  PasskeyGetRequest,
} from 'react-native-passkey';

export type PasskeyFailure =
  'canceled' | 'duplicate' | 'noProvider' | 'noPasskey' | 'failed';

export type PasskeyResult<Credential> =
  { credential: Credential } | { failure: PasskeyFailure };

export interface PasskeyAttestation {
  credentialId: string;
  clientDataJson: string;
  attestationObject: string;
}

export interface PasskeyAssertion {
  credentialId: string;
  clientDataJson: string;
  authenticatorData: string;
  signature: string;
}

/** The system's passkey dialogs. Options are WebAuthn JSON, and binary values are base64url. */
export interface PasskeysService {
  isSupported(): boolean;
  createPasskey(
    options: Omit<PasskeyCreateRequest, 'extensions'>,
  ): Promise<PasskeyResult<PasskeyAttestation>>;
  getAssertion(
    options: Omit<PasskeyGetRequest, 'extensions'>,
  ): Promise<PasskeyResult<PasskeyAssertion>>;
}
