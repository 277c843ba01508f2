import type { DeviceService } from '../../src/services/device/device-service';
import type { NetworkService } from '../../src/services/network/network-service';

export const browserDevice: DeviceService = {
  getLanguageCodes: () => navigator.languages.map(tag => tag.slice(0, 2)),
  getCountryCode: () => navigator.language.split('-')[1] ?? 'US',
  getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getDeviceName: () => 'Browser preview',
  hideSplashScreen: () => {},
};

export const browserNetwork: NetworkService = {
  onChange(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, {
      signal: controller.signal,
    });
    window.addEventListener('offline', reportState, {
      signal: controller.signal,
    });
    reportState();
    return () => controller.abort();
  },
};
