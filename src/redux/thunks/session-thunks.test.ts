import { flushAsyncWork } from '../../../test/actions';
import {
  changeAppState,
  startLockedStore,
  startStore,
} from '../../../test/auth';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { MINUTE_MS } from '../../utils/dates';
import { api } from '../api/generated-api';
import { refetchProfile } from '../api/refetch';
import { selectAuthStatus, selectEndReason } from '../slices/auth-slice';
import { selectMembership } from '../slices/profile-slice';
import { createSocketAction } from '../socket-events';
import { completeUnlock } from './pin-thunks';
import { signOut, switchCenter } from './session-thunks';

const STUDENT = {
  id: 'student-1',
  name: 'Maya Okafor',
  active: true,
  slots: [],
  guardians: [],
  pickupContacts: [],
};

function createOtherCenterProfile() {
  const profile = createProfile('desk', { id: 'center-2' });
  return {
    ...profile,
    membership: { ...profile.membership, id: 'membership-2' },
  };
}

/** Returns an unlocked desk that has loaded STUDENT. */
async function startActiveStore() {
  mockApi({ 'GET /students': { items: [STUDENT] } });
  const device = await startLockedStore('desk');
  device.store.dispatch(completeUnlock());
  await device.store.dispatch(api.endpoints.listStudents.initiate()).unwrap();
  await flushAsyncWork();
  return device;
}

beforeEach(() => {
  mockApi({});
});

it('locks at cold start', async () => {
  const { store } = await startLockedStore('guardian');

  expect(selectAuthStatus(store.getState())).toBe('locked');
});

it('discards a token that the keychain kept through a reinstall', async () => {
  const services = createFakeServices();
  await services.credentials.setSecret('token', 'token-of-previous-install');

  const store = await startStore(services);

  expect(selectAuthStatus(store.getState())).toBe('signedOut');
  expect(await services.credentials.getSecret('token')).toBeNull();
});

it('learns of a revocation at cold start, before any PIN', async () => {
  mockApi({
    'GET /profile': createErrorResponse(401, 'unauthenticated', {
      reason: 'invite_revoked',
    }),
  });

  const { store } = await startLockedStore('guardian');

  expect(selectEndReason(store.getState())).toBe('invite_revoked');
});

it.each([
  [4, 'active'],
  [5, 'locked'],
  [-1, 'locked'],
])(
  'after %i minutes in the background is %s',
  async (minutes, expectedStatus) => {
    const { store } = await startActiveStore();
    changeAppState('background');
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

    changeAppState('active');

    expect(selectAuthStatus(store.getState())).toBe(expectedStatus);
  },
);

it('keeps no name in the state after sign-out', async () => {
  const { store } = await startActiveStore();

  await store.dispatch(signOut());

  expect(JSON.stringify(store.getState())).not.toMatch(/Maya|Priya|Maple/i);
});

it('keeps no name in the state after a revocation', async () => {
  const { store } = await startActiveStore();

  store.dispatch(
    createSocketAction('auth:ended')({
      reason: 'staff_deactivated',
      hasOtherMembership: false,
    }),
  );

  expect(JSON.stringify(store.getState())).not.toMatch(/Maya|Priya|Maple/i);
});

it('removes the token on sign-out when the server is unreachable', async () => {
  const { store, services } = await startActiveStore();
  mockApi({ 'POST /auth/sign-out': throwNetworkError });

  await store.dispatch(signOut());

  expect(await services.credentials.getSecret('token')).toBeNull();
});

it('clears the previous center’s data on a switch', async () => {
  const { store } = await startActiveStore();
  mockApi({ 'PUT /profile/center': createOtherCenterProfile() });

  await store.dispatch(switchCenter('center-2'));

  expect(JSON.stringify(store.getState())).not.toContain(STUDENT.name);
});

it('clears the previous center’s data when the profile reveals a switch', async () => {
  const { store } = await startActiveStore();
  mockApi({ 'GET /profile': createOtherCenterProfile() });

  await store.dispatch(refetchProfile());

  expect(JSON.stringify(store.getState())).not.toContain(STUDENT.name);
});

it('stays in the center when a switch fails', async () => {
  const { store } = await startActiveStore();
  mockApi({ 'PUT /profile/center': throwNetworkError });

  await expect(store.dispatch(switchCenter('center-2'))).rejects.toMatchObject({
    code: 'server_unreachable',
  });
  expect(selectMembership(store.getState())?.center.id).toBe('center-1');
});
