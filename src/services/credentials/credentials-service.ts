export type SecretName = 'token' | 'storageKey' | 'offlinePin';

/** Secrets in the keychain or keystore. They never leave this device, not even in a backup. */
export interface CredentialsService {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
}
