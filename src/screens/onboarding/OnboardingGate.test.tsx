import { fireEvent, screen } from '@testing-library/react-native';
import { FakePush } from '../../../dev/FakePush';
import { flushAsyncWork, pressText } from '../../../test/actions';
import { createErrorResponse, mockApi } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { createTestStore, renderScreen } from '../../../test/render';
import { AppText } from '../../components/text/AppText';
import { signedOut } from '../../redux/slices/auth-slice';
import {
  onboardingStarted,
  onboardingStepChanged,
  selectOnboardingStep,
} from '../../redux/slices/preferences-slice';
import { joinCenter } from '../../redux/thunks/session-thunks';
import type { BiometricsService } from '../../services/biometrics/biometrics-service';
import { OnboardingGate } from './OnboardingGate';

const profile = createProfile('guardian');
const FACE_ID: Partial<BiometricsService> = {
  getBiometryType: async () => 'faceId',
};

function GatedHome() {
  return (
    <OnboardingGate>
      <AppText>Home</AppText>
    </OnboardingGate>
  );
}

async function renderOnboarding(
  biometrics: Partial<BiometricsService> = {},
  routes = {},
) {
  const requests = mockApi({
    'GET /account/settings': { smsOptIn: false },
    'PUT /account/sms-opt-in': {},
    'PUT /account/biometric-key': {},
    'DELETE /account/biometric-key': {},
    'POST /auth/biometrics/challenge': { challenge: 'c0ffee' },
    'POST /auth/biometrics/unlock': profile,
    ...routes,
  });
  const services = createFakeServices({ push: new FakePush('undetermined') });
  services.biometrics = { ...services.biometrics, ...biometrics };
  const store = createTestStore({ profile, services });
  store.dispatch(onboardingStarted());
  await renderScreen(GatedHome, { store, services });
  return { requests, services };
}

it.each([
  ['Turn on notifications', 'granted'],
  ['Not now', 'undetermined'],
])(
  'opens the app after "%s" with the permission %s',
  async (label, expectedPermission) => {
    const { services } = await renderOnboarding();

    await pressText(label);

    expect(screen.getByText('Home')).toBeOnTheScreen();
    expect(await services.push.getPermission()).toBe(expectedPermission);
  },
);

it('opts in to texts with one tap', async () => {
  const { requests } = await renderOnboarding();

  fireEvent.press(await screen.findByRole('switch', { name: /Text me too/ }));
  await flushAsyncWork();

  expect(requests).toContainEqual({
    route: 'PUT /account/sms-opt-in',
    body: { enabled: true },
  });
});

it('enables biometrics without asking for the PIN again', async () => {
  await renderOnboarding(FACE_ID);
  await pressText('Not now');

  await pressText('Use Face ID');

  expect(
    await screen.findByText('You can now unlock with Face ID'),
  ).toBeOnTheScreen();
});

it('keeps no key when the first biometric check is canceled', async () => {
  const { requests } = await renderOnboarding({
    ...FACE_ID,
    signChallenge: async () => ({ failure: 'canceled' }),
  });
  await pressText('Not now');

  await pressText('Use Face ID');

  expect(requests).toContainEqual({ route: 'DELETE /account/biometric-key' });
});

it('asks for the PIN when the sign-in is no longer recent', async () => {
  await renderOnboarding(FACE_ID, {
    'PUT /account/biometric-key': createErrorResponse(
      403,
      'current_pin_required',
    ),
  });
  await pressText('Not now');

  await pressText('Use Face ID');

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

describe('after a further invite', () => {
  async function renderJoinedCenter(smsEnabled: boolean) {
    const requests = mockApi({
      'POST /memberships/membership-2/accept': {},
      'PUT /profile/center': createProfile('guardian', {
        id: 'center-2',
        smsEnabled,
      }),
      'PUT /account/sms-opt-in': {},
    });
    const store = createTestStore({ profile });
    await store.dispatch(
      joinCenter({
        id: 'membership-2',
        centerId: 'center-2',
        centerName: 'Alder Lane Tutoring',
        role: 'guardian',
        isPending: true,
      }),
    );
    await renderScreen(GatedHome, { store });
    return requests;
  }

  it('offers the texts of that center', async () => {
    const requests = await renderJoinedCenter(true);

    await pressText('Turn on texts');

    expect(requests).toContainEqual({
      route: 'PUT /account/sms-opt-in',
      body: { enabled: true },
    });
  });

  it('opens the app at a center that sends no texts', async () => {
    await renderJoinedCenter(false);

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });
});

describe('after it has been completed', () => {
  function createOnboardedStore() {
    const store = createTestStore();
    store.dispatch(onboardingStepChanged('completed'));
    return store;
  }

  it('does not start again for the same user', () => {
    const store = createOnboardedStore();

    store.dispatch(onboardingStarted());

    expect(selectOnboardingStep(store.getState())).toBe('completed');
  });

  it('starts again after a sign-out', () => {
    const store = createOnboardedStore();
    store.dispatch(signedOut());

    store.dispatch(onboardingStarted());

    expect(selectOnboardingStep(store.getState())).toBe('notifications');
  });
});
