import { flushAsyncWork } from '../../../test/actions';
import { mockApi } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { createTestStore } from '../../../test/render';
import { i18n } from '../../i18n/i18n';
import { languageChanged } from '../slices/preferences-slice';

async function createSignedInStore(deviceLanguageCode: string) {
  const profile = createProfile('guardian');
  const saveLocale = jest.fn(() => ({}));
  mockApi({ 'GET /profile': profile, 'PUT /account/locale': saveLocale });
  const services = createFakeServices();
  services.device.getLanguageCodes = () => [deviceLanguageCode];
  const store = createTestStore({ profile, services });
  await flushAsyncWork();
  return { store, saveLocale };
}

it('applies a chosen language to the app and to the user', async () => {
  const { store, saveLocale } = await createSignedInStore('en');

  store.dispatch(languageChanged('es'));
  await flushAsyncWork();

  expect(i18n.language).toBe('es');
  expect(saveLocale).toHaveBeenCalledWith({ locale: 'es' });
});

it('saves the device language when the user has another', async () => {
  const { saveLocale } = await createSignedInStore('es');

  expect(saveLocale).toHaveBeenCalledWith({ locale: 'es' });
});

it('saves nothing when the user already has the app language', async () => {
  const { saveLocale } = await createSignedInStore('en');

  expect(saveLocale).not.toHaveBeenCalled();
});
