import { createMMKV } from 'react-native-mmkv';
import { createFakeServices } from '../../../test/fake-services';
import { createNativeStorageService } from './native-storage-service';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ getString: () => undefined })),
}));

async function openAndGetKey(credentials) {
  await createNativeStorageService(credentials).open();
  return createMMKV.mock.lastCall[0].encryptionKey;
}

it('encrypts with a key that it keeps in the keychain', async () => {
  const { credentials } = createFakeServices();

  expect(await openAndGetKey(credentials)).toBe(
    await credentials.getSecret('storageKey'),
  );
});

it('uses the same key after a restart', async () => {
  const { credentials } = createFakeServices();

  expect(await openAndGetKey(credentials)).toBe(
    await openAndGetKey(credentials),
  );
});

it('fails without replacing the key when the keychain cannot be read', async () => {
  const credentials = {
    getSecret: jest.fn().mockRejectedValue(new Error('locked')),
    setSecret: jest.fn(),
  };

  await expect(openAndGetKey(credentials)).rejects.toThrow('locked');
  expect(credentials.setSecret).not.toHaveBeenCalled();
});

it('returns null for a missing item', async () => {
  const storage = createNativeStorageService(createFakeServices().credentials);
  await storage.open();

  expect(storage.getItem('missing')).toBeNull();
});
