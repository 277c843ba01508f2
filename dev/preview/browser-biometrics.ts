import type {
  BiometricsService,
  BiometryType,
} from '../../src/services/biometrics/biometrics-service';

const BIOMETRY_TYPES: BiometryType[] = ['faceId', 'touchId', 'generic'];
const STORAGE_KEY = 'biometrics:privateKey';
const ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

function encodeBase64(buffer: ArrayBuffer): string {
  return btoa(String.fromCharCode(...new Uint8Array(buffer)));
}

/**
 * Signs with a real key, after a confirm dialog in place of the sensor. There is no sensor
 * unless requestedType is a BiometryType.
 */
export function createBrowserBiometrics(
  requestedType: string | null,
): BiometricsService {
  return {
    getBiometryType: async () =>
      BIOMETRY_TYPES.find(type => type === requestedType) ?? null,

    async createKey() {
      const keyPair = await crypto.subtle.generateKey(ALGORITHM, true, [
        'sign',
      ]);
      const privateKey = await crypto.subtle.exportKey(
        'jwk',
        keyPair.privateKey,
      );
      sessionStorage.setItem(STORAGE_KEY, JSON.stringify(privateKey));
      return encodeBase64(
        await crypto.subtle.exportKey('spki', keyPair.publicKey),
      );
    },

    deleteKey: async () => sessionStorage.removeItem(STORAGE_KEY),

    async signChallenge(challenge, prompt) {
      const storedKey = sessionStorage.getItem(STORAGE_KEY);
      if (!storedKey) {
        return { failure: 'keyInvalidated' };
      }
      // eslint-disable-next-line no-alert
      if (!window.confirm(prompt.message)) {
        return { failure: 'canceled' };
      }
      const privateKey = await crypto.subtle.importKey(
        'jwk',
        JSON.parse(storedKey),
        ALGORITHM,
        false,
        ['sign'],
      );
      const signature = await crypto.subtle.sign(
        ALGORITHM,
        privateKey,
        new TextEncoder().encode(challenge),
      );
      return { signature: encodeBase64(signature) };
    },
  };
}
