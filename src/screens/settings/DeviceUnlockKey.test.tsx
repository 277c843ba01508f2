import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { flushAsyncWork } from '../../../test/actions';
import { createErrorResponse, mockApi } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import type { BiometricsService } from '../../services/biometrics/biometrics-service';
import { DeviceUnlockKey } from './DeviceUnlockKey';

const profile = createProfile('guardian');

async function renderUnlockKey(
  biometrics: Partial<BiometricsService> = {},
  routes = {},
) {
  const requests = mockApi({
    'GET /account/unlock-methods': { hasBiometricKey: true, passkeys: [] },
    'POST /auth/biometrics/challenge': { challenge: 'c0ffee' },
    'POST /auth/biometrics/unlock': profile,
    'DELETE /account/biometric-key': {},
    ...routes,
  });
  const services = createFakeServices();
  services.biometrics = {
    ...services.biometrics,
    getBiometryType: async () => 'faceId',
    ...biometrics,
  };
  const handlers = { onUnlocked: jest.fn(), onError: jest.fn() };
  await renderScreen(() => <DeviceUnlockKey {...handlers} />, { services });
  await flushAsyncWork();
  return { ...handlers, requests, services };
}

it('prompts by itself and unlocks with the verified signature', async () => {
  const { onUnlocked, requests } = await renderUnlockKey();

  await waitFor(() => expect(onUnlocked).toHaveBeenCalledWith(profile));
  expect(requests).toContainEqual({
    route: 'POST /auth/biometrics/unlock',
    body: { signature: 'signed:c0ffee' },
  });
});

it('stays locked when the server rejects the signature', async () => {
  const { onUnlocked, onError } = await renderUnlockKey(
    {},
    {
      'POST /auth/biometrics/unlock': createErrorResponse(
        401,
        'invalid_biometric_signature',
      ),
    },
  );

  await waitFor(() => expect(onError).toHaveBeenCalled());
  expect(onUnlocked).not.toHaveBeenCalled();
});

it('falls back to the PIN without a message after a cancel', async () => {
  const signChallenge = jest.fn().mockResolvedValue({ failure: 'canceled' });

  const { onUnlocked, onError } = await renderUnlockKey({ signChallenge });

  expect(signChallenge).toHaveBeenCalledTimes(1);
  expect(onUnlocked).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

it('prompts again when its key is pressed', async () => {
  const signChallenge = jest.fn().mockResolvedValue({ failure: 'canceled' });
  await renderUnlockKey({ signChallenge });

  fireEvent.press(screen.getByLabelText('Unlock with Face ID'));
  await flushAsyncWork();

  expect(signChallenge).toHaveBeenCalledTimes(2);
});

it('removes an invalidated key and asks for the PIN', async () => {
  const { onError, requests } = await renderUnlockKey({
    signChallenge: async () => ({ failure: 'keyInvalidated' }),
  });

  await waitFor(() =>
    expect(onError).toHaveBeenCalledWith(expect.stringContaining('your PIN')),
  );
  expect(requests).toContainEqual({ route: 'DELETE /account/biometric-key' });
});

it('offers nothing without a usable sensor', async () => {
  await renderUnlockKey({ getBiometryType: async () => null });

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('does not prompt a user who has not enrolled', async () => {
  const { services } = await renderUnlockKey(
    {},
    { 'GET /account/unlock-methods': { hasBiometricKey: false, passkeys: [] } },
  );

  expect(services.biometrics.signChallenge).not.toHaveBeenCalled();
});
