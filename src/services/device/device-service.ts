export interface DeviceService {
  /** The user's languages as ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  getCountryCode(): string;
  getTimezone(): string;
  /** The name under which Settings lists this device. */
  getDeviceName(): string;
  hideSplashScreen(): void;
}
