import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { CredentialsService } from '../credentials/credentials-service';
import type { StorageService } from './storage-service';

// MMKV takes the key as a string of at most 32 bytes, which holds 16 bytes in hex.
const KEY_BYTE_COUNT = 16;

async function loadEncryptionKey(
  credentials: CredentialsService,
): Promise<string> {
  const storedKey = await credentials.getSecret('storageKey');
  if (storedKey) {
    return storedKey;
  }
  const newKey = bytesToHex(randomBytes(KEY_BYTE_COUNT));
  await credentials.setSecret('storageKey', newKey);
  return newKey;
}

export function createNativeStorageService(
  credentials: CredentialsService,
): StorageService {
  let mmkv: MMKV | undefined;

  function getInstance(): MMKV {
    if (!mmkv) {
      throw new Error('StorageService was used before open() resolved');
    }
    return mmkv;
  }

  return {
    async open() {
      const encryptionKey = await loadEncryptionKey(credentials);
      mmkv = createMMKV({
        id: 'deskbell',
        encryptionKey,
        encryptionType: 'AES-256',
      });
    },
    getItem: key => getInstance().getString(key) ?? null,
    setItem: (key, value) => getInstance().set(key, value),
    removeItem: key => getInstance().remove(key),
  };
}
