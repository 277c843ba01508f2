import { createMigrate, persistReducer, type Storage } from 'redux-persist';
import type { StorageService } from '../services/storage/storage-service';
import { MIGRATIONS } from './migrations';
import { rootReducer } from './root-reducer';
import type { RootState } from './types';

const PERSISTED_STATE_VERSION = 2;

const PERSISTED_SLICES: (keyof RootState)[] = [
  'preferences',
  'profile',
  'clock',
  'pendingMessages',
  'unsentNotice',
];

export function createPersistedReducer(storageService: StorageService) {
  const storage: Storage = {
    getItem: async key => storageService.getItem(key),
    setItem: async (key, value) => storageService.setItem(key, value),
    removeItem: async key => storageService.removeItem(key),
  };
  return persistReducer(
    {
      key: 'root',
      version: PERSISTED_STATE_VERSION,
      migrate: createMigrate(MIGRATIONS),
      storage,
      whitelist: PERSISTED_SLICES,
      timeout: 0,
    },
    rootReducer,
  );
}
