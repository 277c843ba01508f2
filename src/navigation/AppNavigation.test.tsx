import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { flushAsyncWork, pressText } from '../../test/actions';
import {
  INVALID_PIN,
  VALID_PIN,
  enqueueCheckIn,
  enterPin,
  startLockedStore,
  startStore,
} from '../../test/auth';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../test/fake-api';
import { createFakeServices } from '../../test/fake-services';
import { createMessage } from '../../test/messaging';
import { createProfile } from '../../test/profiles';
import { showToast } from '../components/feedback/toast';
import { TextField } from '../components/inputs/TextField';
import { BottomSheet } from '../components/modals/BottomSheet';
import { ServicesContext } from '../hooks/useServices';
import { appLocked, inviteLinkOpened } from '../redux/slices/auth-slice';
import { createSocketAction } from '../redux/socket-events';
import type { AppStore } from '../redux/store';
import { submitMessage } from '../redux/thunks/message-thunks';
import type { Services } from '../services/services';
import { AppNavigation } from './AppNavigation';
import { MemberNavigator } from './MemberNavigator';

jest.mock('./MemberNavigator', () => ({ MemberNavigator: jest.fn() }));

function NoteSheet() {
  return (
    <BottomSheet title="Check out Maya" onClose={jest.fn()}>
      <NoteField />
    </BottomSheet>
  );
}

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChange={setNote} />;
}

function mockAuthApi(overrides: Record<string, unknown> = {}) {
  return mockApi({
    'POST /auth/code': { resendAfterSeconds: 30 },
    'POST /auth/verify': {
      token: 'new-token',
      nextStep: 'set_pin',
      invitingCenterName: null,
    },
    'POST /auth/pin/unlock': createProfile('guardian'),
    ...overrides,
  });
}

async function renderApp({
  services,
  store,
}: {
  services: Services;
  store: AppStore;
}) {
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppNavigation />
      </Provider>
    </ServicesContext>,
  );
  await flushAsyncWork();
  return store;
}

async function renderSignedOutApp() {
  const services = createFakeServices();
  await renderApp({ services, store: await startStore(services) });
}

async function submitPhone(phone = '4155550132') {
  await renderSignedOutApp();
  await pressText('I’m a parent');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), phone);
  await pressText('Text me a code');
}

async function enterCode() {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '730518');
  await flushAsyncWork();
}

beforeEach(() => {
  jest.mocked(MemberNavigator).mockImplementation(NoteSheet);
  mockAuthApi();
});

describe('sign-in', () => {
  it.each([
    ['deskbell://invite', 'What’s your number?'],
    ['https://deskbell.example/invite/staff', 'What’s your email?'],
  ])('opens %s at "%s"', async (url, expectedTitle) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

    await renderSignedOutApp();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('rejects an invalid number', async () => {
    await submitPhone('41555');

    expect(
      screen.getByText(/That number doesn’t look right/),
    ).toBeOnTheScreen();
  });

  it.each([
    [/We couldn’t text you/, createErrorResponse(422, 'code_undeliverable')],
    [
      /Try again in 12 minutes/,
      createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 700 }),
    ],
    [/We can’t reach Deskbell/, throwNetworkError],
  ])(
    'explains a failed code request with %s',
    async (expectedText, response) => {
      mockAuthApi({ 'POST /auth/code': response });

      await submitPhone();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('continues with a code that was sent seconds ago', async () => {
    mockAuthApi({
      'POST /auth/code': createErrorResponse(429, 'rate_limited', {
        limit: 'resend_delay',
        retryAfterSeconds: 12,
      }),
    });

    await submitPhone();

    expect(screen.getByText('Send a new code in 0:12')).toBeOnTheScreen();
  });

  it('asks for a new code when the code was already used', async () => {
    mockAuthApi({
      'POST /auth/verify': createErrorResponse(401, 'invalid_code'),
    });
    await submitPhone();

    await enterCode();

    expect(screen.getByText(/That code no longer works/)).toBeOnTheScreen();
  });

  it('rejects consecutive digits before the PIN is typed twice', async () => {
    await submitPhone();
    await enterCode();

    await enterPin('654321');

    expect(screen.getByText(/can’t be digits in a row/)).toBeOnTheScreen();
  });

  it('starts over when the two PINs differ', async () => {
    await submitPhone();
    await enterCode();

    await enterPin(VALID_PIN);
    await enterPin(INVALID_PIN);

    expect(screen.getByText('Choose a 6-digit PIN')).toBeOnTheScreen();
    expect(screen.getByText(/didn’t match/)).toBeOnTheScreen();
  });
});

describe('revocation', () => {
  async function renderRevokedApp(hasOtherMembership: boolean) {
    mockAuthApi({
      'GET /profile': createErrorResponse(401, 'unauthenticated', {
        reason: 'invite_revoked',
        hasOtherMembership,
      }),
    });
    await renderApp(await startLockedStore('guardian'));
  }

  it('offers no code to a user with no other center', async () => {
    await renderRevokedApp(false);

    expect(screen.getByRole('button')).toHaveAccessibleName('Back to sign-in');
  });

  it('opens the other center with only a code and the PIN', async () => {
    await renderRevokedApp(true);
    mockAuthApi({
      'POST /auth/verify': { token: 'new-token', nextStep: 'enter_pin' },
    });

    await pressText('Text me a new code');
    await enterCode();
    await enterPin(VALID_PIN);

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });
});

describe('forced sign-out with an unsent message', () => {
  async function renderEndedApp(reason, hasOtherMembership = false) {
    mockAuthApi({ 'POST /messages': throwNetworkError });
    const store = await renderApp(await startLockedStore('guardian'));
    act(() => {
      store.dispatch(submitMessage(createMessage()));
      store.dispatch(
        createSocketAction('auth:ended')({ reason, hasOtherMembership }),
      );
    });
    await flushAsyncWork();
    return store;
  }

  it.each([
    ['pin_changed', false, /1 message wasn’t sent. Sign in again/],
    ['invite_revoked', false, /1 message wasn’t sent. It was deleted/],
    ['invite_revoked', true, /1 message wasn’t sent. It was deleted/],
  ])(
    'reports the message after %s, with hasOtherMembership %s',
    async (reason, hasOtherMembership, expectedText) => {
      await renderEndedApp(reason, hasOtherMembership);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('keeps the notice when an invite link opens', async () => {
    const store = await renderEndedApp('phone_changed');

    await act(async () => store.dispatch(inviteLinkOpened('guardian')));

    expect(screen.getByText('1 message wasn’t sent.')).toBeOnTheScreen();
  });

  it('returns to Welcome from the notice', async () => {
    await renderEndedApp('expired');

    await pressText('Back to sign-in');

    expect(screen.getByText('I’m a parent')).toBeOnTheScreen();
  });
});

describe('lock', () => {
  it('shows the tries left after a wrong PIN', async () => {
    mockAuthApi({
      'POST /auth/pin/unlock': createErrorResponse(401, 'invalid_pin', {
        attemptsRemaining: 1,
      }),
    });
    await renderApp(await startLockedStore('guardian'));

    await enterPin(INVALID_PIN);

    expect(
      screen.getByText('That PIN isn’t right. 1 try left.'),
    ).toBeOnTheScreen();
  });

  it('offers a code at the masked number after a lockout', async () => {
    mockAuthApi({
      'POST /auth/pin/unlock': createErrorResponse(423, 'pin_locked'),
    });
    await renderApp(await startLockedStore('guardian'));

    await enterPin(INVALID_PIN);

    expect(
      screen.getByText(/new code at \(•••\) •••\D+0132/),
    ).toBeOnTheScreen();
  });

  it('asks for a new PIN after Forgot PIN and a code', async () => {
    mockAuthApi({
      'POST /auth/verify': { token: 'new-token', nextStep: 'enter_pin' },
    });
    await renderApp(await startLockedStore('guardian'));

    await pressText('Forgot PIN?');
    await pressText('Text me a new code');
    await enterCode();

    expect(screen.getByText('Choose a 6-digit PIN')).toBeOnTheScreen();
  });

  it('warns about queued events before sign-out', async () => {
    const store = await renderApp(await startLockedStore('desk'));
    await act(async () => store.dispatch(enqueueCheckIn()));

    await pressText('Sign out');

    expect(screen.getByText(/1 desk update hasn’t synced/)).toBeOnTheScreen();
  });

  it('hides an open sheet and toasts', async () => {
    const store = await renderApp(await startLockedStore('guardian'));
    await enterPin(VALID_PIN);

    await act(async () => store.dispatch(appLocked()));
    act(() => showToast('Maya is checked in'));

    expect(screen.queryByText(/Maya/)).not.toBeOnTheScreen();
  });

  it('keeps what was typed in a sheet', async () => {
    const store = await renderApp(await startLockedStore('guardian'));
    await enterPin(VALID_PIN);
    fireEvent.changeText(screen.getByLabelText('Note'), 'Great reading');

    await act(async () => store.dispatch(appLocked()));
    await enterPin(VALID_PIN);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Great reading');
  });
});
