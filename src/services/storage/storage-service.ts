/** Encrypted key-value storage whose writes are synchronous. */
export interface StorageService {
  /** Must resolve before any other call. */
  open(): Promise<void>;
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}
