import type { CredentialsService } from '../../src/services/credentials/credentials-service';
import type { StorageService } from '../../src/services/storage/storage-service';

// sessionStorage is per tab and survives a reload, so each tab acts as one device.

export const browserStorage: StorageService = {
  open: async () => {},
  getItem: key => sessionStorage.getItem(`storage:${key}`),
  setItem: (key, value) => sessionStorage.setItem(`storage:${key}`, value),
  removeItem: key => sessionStorage.removeItem(`storage:${key}`),
};

export const browserCredentials: CredentialsService = {
  getSecret: async name => sessionStorage.getItem(`credentials:${name}`),
  setSecret: async (name, value) =>
    sessionStorage.setItem(`credentials:${name}`, value),
  removeSecret: async name => sessionStorage.removeItem(`credentials:${name}`),
};
