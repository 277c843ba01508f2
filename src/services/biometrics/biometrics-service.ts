/** Android does not say which sensor it uses, so its type is 'generic'. */
export type BiometryType = 'faceId' | 'touchId' | 'generic';

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export type BiometricFailure = 'canceled' | 'keyInvalidated' | 'failed';

export type SignatureResult =
  { signature: string } | { failure: BiometricFailure };

/** One RSA key in the device's keystore, which signs only after a biometric check. */
export interface BiometricsService {
  /** Resolves to null without a sensor, an enrolled face or finger, or the user's permission. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Replaces the key, and resolves to its public half as base64 DER. */
  createKey(): Promise<string>;
  deleteKey(): Promise<void>;
  signChallenge(
    challenge: string,
    prompt: BiometricPrompt,
  ): Promise<SignatureResult>;
}
