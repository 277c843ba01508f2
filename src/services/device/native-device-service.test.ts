import { nativeDevice } from './native-device-service';

jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'es', languageTag: 'es-MX' },
    { languageCode: 'en', languageTag: 'en-US' },
  ],
}));

it('lists language codes in order of preference', () => {
  expect(nativeDevice.getLanguageCodes()).toEqual(['es', 'en']);
});
