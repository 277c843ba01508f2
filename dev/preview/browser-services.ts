import { createSocketRealtimeService } from '../../src/services/realtime/socket-realtime-service';
import type { Services } from '../../src/services/services';
import { createFakeBilling } from '../FakeBilling';
import { FakePush } from '../FakePush';
import { createBrowserBiometrics } from './browser-biometrics';
import { browserDevice, browserNetwork } from './browser-device';
import { browserPasskeys } from './browser-passkeys';
import { browserDocumentPicker, browserPhotoPicker } from './browser-pickers';
import { browserShare } from './browser-share';
import { browserCredentials, browserStorage } from './browser-storage';

export function createBrowserServices(
  apiUrl: string,
  options: URLSearchParams,
): Services & { push: FakePush } {
  return {
    apiUrl,
    storage: browserStorage,
    credentials: browserCredentials,
    biometrics: createBrowserBiometrics(options.get('biometrics')),
    passkeys: browserPasskeys,
    device: browserDevice,
    network: browserNetwork,
    realtime: createSocketRealtimeService(apiUrl),
    push: new FakePush(options.get('push') === 'denied' ? 'denied' : 'granted'),
    billing: createFakeBilling(apiUrl, browserCredentials),
    documentPicker: browserDocumentPicker,
    photoPicker: browserPhotoPicker,
    share: browserShare,
  };
}
