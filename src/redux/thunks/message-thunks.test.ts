import { flushAsyncWork } from '../../../test/actions';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { THREAD_ID } from '../../../test/messaging';
import { createProfile } from '../../../test/profiles';
import { saveToken } from '../../services/credentials/stored-session';
import { api } from '../api/generated-api';
import { codeVerified, sessionActivated } from '../slices/auth-slice';
import { selectPendingMessages } from '../slices/pending-messages-slice';
import { profileReceived } from '../slices/profile-slice';
import {
  selectOrphanedCountByUserId,
  selectUnsentNotice,
} from '../slices/unsent-notice-slice';
import { createSocketAction } from '../socket-events';
import { openStore } from '../store';
import { submitMessage } from './message-thunks';
import { clearSession, signOut } from './session-thunks';

const MESSAGE = {
  clientMessageId: 'first',
  threadId: THREAD_ID,
  channel: 'app',
  body: 'Ruth is picking up today.',
};
const FAILED_MESSAGE = { ...MESSAGE, hasFailed: true };
const AUTHOR_PROFILE = createProfile('desk');
const OTHER_MEMBERSHIP = { ...AUTHOR_PROFILE.membership, id: 'membership-2' };
const OTHER_USER_PROFILE = {
  ...AUTHOR_PROFILE,
  user: { ...AUTHOR_PROFILE.user, id: 'user-2' },
  membership: OTHER_MEMBERSHIP,
};

let services;
let store;

async function startApp() {
  store = await openStore(services);
  await flushAsyncWork();
}

async function signIn(profile) {
  const token = 'test-token';
  store.dispatch(codeVerified({ token }));
  await saveToken(services, token);
  store.dispatch(profileReceived(profile));
  store.dispatch(sessionActivated({ token }));
  await flushAsyncWork();
}

async function endAuthSession(reason, hasOtherMembership = false) {
  store.dispatch(
    createSocketAction('auth:ended')({ reason, hasOtherMembership }),
  );
  await flushAsyncWork();
}

function readPersistedState() {
  return services.storage.getItem('persist:root');
}

beforeEach(async () => {
  mockApi({ 'POST /messages': throwNetworkError });
  services = createFakeServices();
  await startApp();
  await signIn(AUTHOR_PROFILE);
  store.dispatch(submitMessage(MESSAGE));
  await flushAsyncWork();
});

describe.each(['expired', 'pin_changed', 'signed_out_remotely'])(
  'after %s',
  reason => {
    beforeEach(() => endAuthSession(reason));

    it('restores the message for its author, across a restart', async () => {
      await startApp();

      await signIn(AUTHOR_PROFILE);

      expect(selectPendingMessages(store.getState())).toMatchObject([
        FAILED_MESSAGE,
      ]);
    });

    it('counts the message as kept', () => {
      expect(selectUnsentNotice(store.getState())).toEqual({
        reason,
        keptCount: 1,
        deletedCount: 0,
      });
    });
  },
);

describe.each([
  'invite_revoked',
  'phone_changed',
  'staff_deactivated',
  'account_deleted',
])('after %s', reason => {
  beforeEach(() => endAuthSession(reason));

  it('removes the text from storage', () => {
    expect(readPersistedState()).not.toContain(MESSAGE.body);
  });

  it('counts the message as deleted, across a restart', async () => {
    await startApp();

    expect(selectUnsentNotice(store.getState())).toEqual({
      reason,
      keptCount: 0,
      deletedCount: 1,
    });
  });
});

describe('a kept message', () => {
  beforeEach(() => endAuthSession('expired'));

  it('is hidden from another user', async () => {
    await signIn(OTHER_USER_PROFILE);

    expect(selectPendingMessages(store.getState())).toEqual([]);
  });

  it.each([
    ['sign-out', signOut],
    ['deactivation', () => clearSession('staff_deactivated')],
  ])('survives another user’s %s', async (_name, endSession) => {
    await signIn(OTHER_USER_PROFILE);
    await store.dispatch(endSession());

    await signIn(AUTHOR_PROFILE);

    expect(selectPendingMessages(store.getState())).toMatchObject([
      FAILED_MESSAGE,
    ]);
  });

  it('is not sent without a retry', async () => {
    const sendMessage = jest.fn();
    mockApi({ 'POST /messages': sendMessage });

    await signIn(AUTHOR_PROFILE);

    expect(sendMessage).not.toHaveBeenCalled();
  });
});

it('keeps only the other center’s message when one membership ends', async () => {
  store.dispatch(
    profileReceived({ ...AUTHOR_PROFILE, membership: OTHER_MEMBERSHIP }),
  );
  store.dispatch(submitMessage({ ...MESSAGE, clientMessageId: 'second' }));

  await endAuthSession('staff_deactivated', true);
  await signIn(AUTHOR_PROFILE);

  expect(selectPendingMessages(store.getState())).toMatchObject([
    FAILED_MESSAGE,
  ]);
});

describe('a message of a membership that is not open', () => {
  async function fetchMemberships(items) {
    mockApi({ 'GET /memberships': { items } });
    store.dispatch(api.endpoints.listMemberships.initiate());
    await flushAsyncWork();
  }

  beforeEach(() => {
    store.dispatch(
      profileReceived({ ...AUTHOR_PROFILE, membership: OTHER_MEMBERSHIP }),
    );
  });

  it('is kept while the membership is listed', async () => {
    await fetchMemberships([AUTHOR_PROFILE.membership, OTHER_MEMBERSHIP]);

    expect(readPersistedState()).toContain(MESSAGE.body);
  });

  it('is removed from storage once the membership is not listed', async () => {
    await fetchMemberships([OTHER_MEMBERSHIP]);

    expect(readPersistedState()).not.toContain(MESSAGE.body);
  });

  it('is counted as orphaned, across a restart', async () => {
    await fetchMemberships([OTHER_MEMBERSHIP]);

    await startApp();

    expect(selectOrphanedCountByUserId(store.getState())).toEqual({
      'user-1': 1,
    });
  });

  it('is kept when another user’s memberships are listed', async () => {
    await endAuthSession('expired');
    await signIn(OTHER_USER_PROFILE);

    await fetchMemberships([OTHER_MEMBERSHIP]);

    expect(readPersistedState()).toContain(MESSAGE.body);
  });
});

it('keeps the count when both the socket and the response report an account deletion', async () => {
  await endAuthSession('account_deleted');

  await store.dispatch(clearSession('account_deleted'));

  expect(selectUnsentNotice(store.getState())?.deletedCount).toBe(1);
});

it('counts the message as kept when the token is unreadable at cold start', async () => {
  jest
    .spyOn(services.credentials, 'getSecret')
    .mockRejectedValue(new Error('keystore key invalidated'));

  await startApp();

  expect(selectUnsentNotice(store.getState())?.keptCount).toBe(1);
});

it.each([
  ['accepts', new Response(null, { status: 204 })],
  ['refuses', createErrorResponse(401, 'unauthenticated')],
  ['does not answer', throwNetworkError],
])(
  'deletes the message on a voluntary sign-out that the server %s',
  async (_name, response) => {
    mockApi({ 'POST /auth/sign-out': response });

    await store.dispatch(signOut());
    await flushAsyncWork();

    expect(readPersistedState()).not.toContain(MESSAGE.body);
    expect(selectUnsentNotice(store.getState())).toBeNull();
  },
);
