import ReactNativeBiometrics from 'react-native-biometrics';
import type { BiometricFailure, BiometricsService } from './biometrics-service';

const BIOMETRY_TYPES = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'generic',
} as const;

// The library has no error codes for these, so they are matched in the platform's own message.
const CANCELLATION_PATTERNS = [
  // iOS LAError: canceled by the user, the fallback button, the system or the app.
  /LocalAuthentication Code=-[2349]\b/,
  // iOS errSecUserCanceled, which the library reports as a missing key during the key's lookup.
  /Key not found: -128\b/,
  // Android ERROR_CANCELED arrives only as localized text. This covers English and Spanish.
  /cancel/i,
];
const ANDROID_INVALIDATED_KEY = /permanently invalidated|auth credentials/i;

// The device's passcode must not stand in for the PIN.
const library = new ReactNativeBiometrics({ allowDeviceCredentials: false });

async function classifyError(error: unknown): Promise<BiometricFailure> {
  const message = String(error);
  if (CANCELLATION_PATTERNS.some(pattern => pattern.test(message))) {
    return 'canceled';
  }
  if (ANDROID_INVALIDATED_KEY.test(message)) {
    return 'keyInvalidated';
  }
  const { keysExist } = await library.biometricKeysExist();
  return keysExist ? 'failed' : 'keyInvalidated';
}

export const nativeBiometrics: BiometricsService = {
  async getBiometryType() {
    const sensor = await library.isSensorAvailable().catch(() => null);
    return sensor?.biometryType ? BIOMETRY_TYPES[sensor.biometryType] : null;
  },

  async createKey() {
    const { publicKey } = await library.createKeys();
    return publicKey;
  },

  async deleteKey() {
    await library.deleteKeys();
  },

  async signChallenge(challenge, prompt) {
    try {
      const { signature } = await library.createSignature({
        payload: challenge,
        promptMessage: prompt.message,
        cancelButtonText: prompt.cancelLabel,
      });
      return signature ? { signature } : { failure: 'canceled' };
    } catch (error) {
      return { failure: await classifyError(error) };
    }
  },
};
