import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceService } from './device-service';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const nativeDevice: DeviceService = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getCountryCode: getCountry,
  getTimezone: getTimeZone,
  getDeviceName,
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
