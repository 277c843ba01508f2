import type { StorageService } from '../../services/storage/storage-service';
import type { DeskCacheState } from '../slices/desk-cache-slice';

// A stored field with another version is ignored, and fetched again.
const FORMAT_VERSION = 1;
const FIELD_NAMES = ['roster', 'snapshot', 'updatedDays'] as const;

function getStorageKey(fieldName: keyof DeskCacheState): string {
  return `desk-cache:${fieldName}`;
}

export function readDeskCache(
  storage: StorageService,
): Partial<DeskCacheState> {
  const cache: Partial<DeskCacheState> = {};
  for (const fieldName of FIELD_NAMES) {
    const storedText = storage.getItem(getStorageKey(fieldName));
    const storedField = storedText ? JSON.parse(storedText) : undefined;
    if (storedField?.version === FORMAT_VERSION) {
      cache[fieldName] = storedField.value;
    }
  }
  return cache;
}

/** Stores the fields of cache that differ from previousCache. */
export function writeDeskCache(
  storage: StorageService,
  cache: DeskCacheState,
  previousCache: DeskCacheState,
): void {
  for (const fieldName of FIELD_NAMES) {
    const value = cache[fieldName];
    if (value !== previousCache[fieldName]) {
      storage.setItem(
        getStorageKey(fieldName),
        JSON.stringify({ version: FORMAT_VERSION, value }),
      );
    }
  }
}

export function removeDeskCache(storage: StorageService): void {
  for (const fieldName of FIELD_NAMES) {
    storage.removeItem(getStorageKey(fieldName));
  }
}
