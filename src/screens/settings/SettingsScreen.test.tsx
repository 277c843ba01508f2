import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { flushAsyncWork, pressText } from '../../../test/actions';
import { enterPin, VALID_PIN } from '../../../test/auth';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { ChangePinScreen } from './ChangePinScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PasskeysAndDevicesScreen } from './PasskeysAndDevicesScreen';
import { SettingsScreen } from './SettingsScreen';

const NEW_PIN = '730518';
const profile = createProfile('guardian');
const INVALID_PIN_RESPONSE = createErrorResponse(401, 'invalid_pin', {
  attemptsRemaining: 4,
});
const ROUTES = {
  'GET /account/settings': {
    disabledCategories: [],
    smsOptIn: false,
    contactEmail: null,
    suggestedEmail: 'dana@example.com',
  },
  'GET /account/unlock-methods': {
    hasBiometricKey: false,
    passkeys: [
      {
        id: 'passkey-1',
        deviceName: 'iPad',
        createdAt: '2027-01-12T20:00:00Z',
        lastUsedAt: null,
      },
    ],
  },
  'GET /account/devices': {
    items: [
      {
        id: 'device-2',
        name: 'Pixel',
        lastUsedAt: '2027-01-12T20:00:00Z',
        isCurrent: false,
      },
    ],
  },
};

describe('SettingsScreen', () => {
  it('turns a category off before the server answers', async () => {
    mockApi({
      ...ROUTES,
      'PUT /account/notification-preferences/pickup': () =>
        new Promise(() => {}),
    });
    await renderScreen(SettingsScreen, { profile });

    fireEvent.press(await screen.findByRole('switch', { name: 'Pickup' }));
    await flushAsyncWork();

    expect(screen.getByRole('switch', { name: 'Pickup' })).not.toBeChecked();
  });

  it.each([
    ['Pickup', 'notification-preferences/pickup', false],
    [/Text messages/, 'sms-opt-in', true],
  ])(
    'keeps the pending value of %s when another switch refetches the settings',
    async (name, path, checked) => {
      mockApi({
        ...ROUTES,
        'PUT /account/notification-preferences/message': {},
        [`PUT /account/${path}`]: () => new Promise(() => {}),
      });
      await renderScreen(SettingsScreen, { profile });

      fireEvent.press(await screen.findByRole('switch', { name: 'Messages' }));
      fireEvent.press(screen.getByRole('switch', { name }));
      await flushAsyncWork();

      expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
    },
  );

  it.each([
    ['Pickup', 'notification-preferences/pickup', false],
    [/Text messages/, 'sms-opt-in', true],
  ])(
    'keeps the saved value of %s during a slow refetch',
    async (name, path, checked) => {
      mockApi(ROUTES);
      await renderScreen(SettingsScreen, { profile });
      mockApi({
        'GET /account/settings': () => new Promise(() => {}),
        [`PUT /account/${path}`]: {},
      });

      fireEvent.press(await screen.findByRole('switch', { name }));
      await flushAsyncWork();

      expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
    },
  );

  it('turns a category back on when the save fails', async () => {
    mockApi({
      ...ROUTES,
      'PUT /account/notification-preferences/pickup': throwNetworkError,
    });
    await renderScreen(SettingsScreen, { profile });

    fireEvent.press(await screen.findByRole('switch', { name: 'Pickup' }));
    await flushAsyncWork();

    expect(await screen.findByText(/can’t reach Deskbell/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Pickup' })).toBeChecked();
  });

  it('disables the SMS opt-in at a center that sends no texts', async () => {
    mockApi(ROUTES);
    await renderScreen(SettingsScreen, {
      profile: createProfile('guardian', { smsEnabled: false }),
    });

    expect(
      await screen.findByRole('switch', { name: /Text messages/ }),
    ).toBeDisabled();
  });

  it('lets staff save a setting in read-only mode', async () => {
    const saveSetting = jest.fn(() => ({}));
    mockApi({
      ...ROUTES,
      'PUT /account/notification-preferences/message': saveSetting,
    });
    await renderScreen(SettingsScreen, {
      profile: createProfile('desk', { subscriptionStatus: 'canceled' }),
    });

    fireEvent.press(await screen.findByRole('switch', { name: /^Messages/ }));
    await flushAsyncWork();

    expect(saveSetting).toHaveBeenCalledWith({ enabled: false });
  });

  it('confirms the address on file with an emailed code', async () => {
    const confirmEmail = jest.fn(() => ({}));
    mockApi({
      ...ROUTES,
      'POST /account/contact-email/code': { resendAfterSeconds: 30 },
      'PUT /account/contact-email': confirmEmail,
    });
    await renderScreen(SettingsScreen, { profile });
    await pressText('Email');
    await pressText('Email me a code');

    fireEvent.changeText(
      await screen.findByLabelText('6-digit code'),
      '204816',
    );

    await screen.findByText('Email confirmed');
    expect(confirmEmail).toHaveBeenCalledWith({
      email: 'dana@example.com',
      code: '204816',
    });
  });

  it('asks for the PIN before it adds biometrics', async () => {
    const registerKey = jest.fn(() => INVALID_PIN_RESPONSE);
    mockApi({ ...ROUTES, 'PUT /account/biometric-key': registerKey });
    const services = createFakeServices();
    services.biometrics.getBiometryType = async () => 'touchId';
    await renderScreen(SettingsScreen, { profile, services });

    fireEvent.press(
      await screen.findByRole('switch', { name: 'Unlock with Touch ID' }),
    );
    await flushAsyncWork();
    await enterPin(VALID_PIN);

    expect(registerKey).toHaveBeenCalledWith({
      publicKey: 'public-key',
      pin: VALID_PIN,
    });
  });
});

describe('ChangePinScreen', () => {
  it('stays on the current PIN after a wrong one', async () => {
    mockApi({ 'POST /auth/pin/unlock': INVALID_PIN_RESPONSE });
    await renderScreen(ChangePinScreen, { profile });

    await enterPin(NEW_PIN);

    expect(await screen.findByText(/4 tries left/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
  });

  it('sends the new PIN with the current one', async () => {
    const setPin = jest.fn(() => profile);
    mockApi({ 'POST /auth/pin/unlock': profile, 'POST /auth/pin': setPin });
    await renderScreen(ChangePinScreen, { profile });

    await enterPin(VALID_PIN);
    await enterPin(NEW_PIN);
    await enterPin(NEW_PIN);

    expect(setPin).toHaveBeenCalledWith({
      pin: NEW_PIN,
      currentPin: VALID_PIN,
    });
  });
});

describe('PasskeysAndDevicesScreen', () => {
  it.each([
    ['Sign out Pixel', 'Sign out device', 'DELETE /account/devices/device-2'],
    ['Remove passkey: iPad', 'Remove', 'DELETE /account/passkeys/passkey-1'],
  ])(
    'completes "%s" after its confirmation',
    async (label, confirmLabel, route) => {
      const handleRequest = jest.fn(() => ({}));
      mockApi({ ...ROUTES, [route]: handleRequest });
      await renderScreen(PasskeysAndDevicesScreen, { profile });

      fireEvent.press(screen.getByLabelText(label));
      await pressText(confirmLabel);

      expect(handleRequest).toHaveBeenCalledTimes(1);
    },
  );

  it('says when the device already has the passkey', async () => {
    mockApi({ ...ROUTES, 'POST /account/passkey-options': {} });
    const services = createFakeServices();
    services.passkeys.createPasskey = async () => ({ failure: 'duplicate' });
    await renderScreen(PasskeysAndDevicesScreen, { profile, services });

    await pressText('Add a passkey');
    await enterPin(VALID_PIN);

    expect(
      await screen.findByText(/already has your passkey/),
    ).toBeOnTheScreen();
  });
});

describe('DeleteAccountScreen', () => {
  it('signs out once the PIN has deleted the account', async () => {
    mockApi({ 'POST /account/deletion': {} });
    const { store } = await renderScreen(DeleteAccountScreen, { profile });

    await pressText('Delete my account');
    await enterPin(VALID_PIN);

    await waitFor(() => expect(store.getState().auth.status).toBe('signedOut'));
  });
});
