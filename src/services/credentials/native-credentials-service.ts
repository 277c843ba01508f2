import * as Keychain from 'react-native-keychain';
import type { CredentialsService, SecretName } from './credentials-service';

function getServiceName(name: SecretName): string {
  return `app.deskbell.${name}`;
}

export const nativeCredentials: CredentialsService = {
  async getSecret(name) {
    const entry = await Keychain.getGenericPassword({
      service: getServiceName(name),
    });
    return entry ? entry.password : null;
  },

  async setSecret(name, value) {
    const result = await Keychain.setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret ${name}`);
    }
  },

  async removeSecret(name) {
    await Keychain.resetGenericPassword({ service: getServiceName(name) });
  },
};
