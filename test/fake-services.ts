import { FakePush } from '../dev/FakePush';
import type { Services } from '../src/services/services';

export const API_URL = 'http://localhost:8000';

export function createFakeServices(
  overrides: Partial<Services> = {},
): Services {
  const storedValues = new Map<string, string>();
  const secrets = new Map<string, string>();
  return {
    apiUrl: API_URL,
    storage: {
      open: async () => {},
      getItem: key => storedValues.get(key) ?? null,
      setItem: (key, value) => storedValues.set(key, value),
      removeItem: key => storedValues.delete(key),
    },
    credentials: {
      getSecret: async name => secrets.get(name) ?? null,
      setSecret: async (name, value) => {
        secrets.set(name, value);
      },
      removeSecret: async name => {
        secrets.delete(name);
      },
    },
    biometrics: {
      getBiometryType: jest.fn(async () => null),
      createKey: jest.fn(async () => 'public-key'),
      deleteKey: jest.fn(),
      signChallenge: jest.fn(async challenge => ({
        signature: `signed:${challenge}`,
      })),
    },
    passkeys: {
      isSupported: () => true,
      createPasskey: jest.fn(),
      getAssertion: jest.fn(),
    },
    device: {
      getLanguageCodes: () => ['en'],
      getCountryCode: () => 'US',
      getTimezone: () => 'America/New_York',
      getDeviceName: () => 'iPhone',
      hideSplashScreen: jest.fn(),
    },
    network: { onChange: jest.fn(() => jest.fn()) },
    realtime: { connect: jest.fn(() => jest.fn()) },
    push: new FakePush(),
    billing: {
      plans: [],
      getStatus: jest.fn(),
      startTrial: jest.fn(),
      purchase: jest.fn(),
      restore: jest.fn(),
    },
    documentPicker: { pickSpreadsheet: jest.fn() },
    photoPicker: { pickPhoto: jest.fn() },
    share: { shareText: jest.fn(), shareFile: jest.fn() },
    ...overrides,
  };
}
