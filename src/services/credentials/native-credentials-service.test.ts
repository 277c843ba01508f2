import * as Keychain from 'react-native-keychain';
import { nativeCredentials } from './native-credentials-service';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns null for a secret that is not stored', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  await expect(nativeCredentials.getSecret('token')).resolves.toBeNull();
});

it('stores a secret for this device only', async () => {
  Keychain.setGenericPassword.mockResolvedValue({
    service: 'app.deskbell.token',
  });

  await nativeCredentials.setSecret('token', 'value');

  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );
});

it('rejects when the keychain does not store a secret', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(nativeCredentials.setSecret('token', 'value')).rejects.toThrow(
    'did not store',
  );
});
