import ReactNativeBiometrics from 'react-native-biometrics';
import { nativeBiometrics } from './native-biometrics-service';

jest.mock('react-native-biometrics');

const library = jest.mocked(ReactNativeBiometrics.prototype);
const PROMPT = { message: 'Unlock Deskbell', cancelLabel: 'Use PIN' };

it.each([
  [{ available: true, biometryType: 'FaceID' }, 'faceId'],
  [{ available: true, biometryType: 'TouchID' }, 'touchId'],
  [{ available: true, biometryType: 'Biometrics' }, 'generic'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NO_HARDWARE' }, null],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
] as const)('maps the sensor %j to %s', async (sensor, expectedType) => {
  library.isSensorAvailable.mockResolvedValue(sensor);

  expect(await nativeBiometrics.getBiometryType()).toBe(expectedType);
});

it('reports no sensor when its detection fails', async () => {
  library.isSensorAvailable.mockRejectedValue(
    new Error('Error detecting biometrics availability'),
  );

  expect(await nativeBiometrics.getBiometryType()).toBeNull();
});

it('returns the public half of a new key', async () => {
  library.createKeys.mockResolvedValue({ publicKey: 'MIIBIjAN' });

  expect(await nativeBiometrics.createKey()).toBe('MIIBIjAN');
});

it('returns the signature of the challenge', async () => {
  library.createSignature.mockImplementation(async ({ payload }) => ({
    success: true,
    signature: `signed:${payload}`,
  }));

  expect(await nativeBiometrics.signChallenge('c0ffee', PROMPT)).toEqual({
    signature: 'signed:c0ffee',
  });
});

it('reports a dismissed prompt as canceled', async () => {
  library.createSignature.mockResolvedValue({
    success: false,
    error: 'User cancellation',
  });

  expect(await nativeBiometrics.signChallenge('c0ffee', PROMPT)).toEqual({
    failure: 'canceled',
  });
});

it.each([
  [
    'Signature error: Error Domain=com.apple.LocalAuthentication Code=-2',
    'canceled',
    true,
  ],
  [
    'Error generating signature: Key permanently invalidated',
    'keyInvalidated',
    true,
  ],
  [
    'Signature error: Error Domain=com.apple.LocalAuthentication Code=-3',
    'canceled',
    true,
  ],
  ['Key not found: -128', 'canceled', true],
  ['Fingerprint operation canceled.', 'canceled', true],
  ['Key not found: error item authentication failed', 'failed', true],
  ['Key not found: error item not found', 'keyInvalidated', false],
  ['Too many attempts. Try again later.', 'failed', true],
])('reports the error "%s" as %s', async (message, failure, keysExist) => {
  library.createSignature.mockRejectedValue(new Error(message));
  library.biometricKeysExist.mockResolvedValue({ keysExist });

  expect(await nativeBiometrics.signChallenge('c0ffee', PROMPT)).toEqual({
    failure,
  });
});
