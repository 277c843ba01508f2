import {
  INVALID_PIN,
  VALID_PIN,
  enqueueCheckIn,
  startLockedStore,
  startStore,
} from '../../../test/auth';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import type { Role } from '../api/generated-api';
import { appLocked, selectAuthStatus } from '../slices/auth-slice';
import { serverReachabilityChanged } from '../slices/connection-slice';
import { selectQueuedEventCount } from '../slices/event-queue-slice';
import type { AppStore } from '../store';
import { changePin, completeUnlock, unlockWithPin } from './pin-thunks';

const HOUR_MS = 60 * 60 * 1000;
const NEW_PIN = '730518';

async function unlockOnline(role: Role) {
  mockApi({
    'POST /auth/pin/unlock': createProfile(role),
    'POST /auth/pin': createProfile(role),
  });
  const device = await startLockedStore(role);
  await device.store.dispatch(unlockWithPin(VALID_PIN));
  return device;
}

function lockInOutage(
  store: AppStore,
  unlockResponse: unknown = throwNetworkError,
) {
  store.dispatch(appLocked());
  mockApi({ 'POST /auth/pin/unlock': unlockResponse });
}

async function submitInvalidPins(store: AppStore, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await Promise.allSettled([store.dispatch(unlockWithPin(INVALID_PIN))]);
  }
}

function shiftClock(hours: number) {
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
}

it.each([
  ['the network is down', throwNetworkError],
  ['the server fails', createErrorResponse(500, 'internal_server_error')],
  ['the request hangs', () => new Promise(() => {})],
])('unlocks staff offline when %s', async (_description, unlockResponse) => {
  const { store } = await unlockOnline('desk');
  lockInOutage(store, unlockResponse);

  store.dispatch(unlockWithPin(VALID_PIN));
  await jest.advanceTimersByTimeAsync(5000);

  expect(selectAuthStatus(store.getState())).toBe('active');
});

it('does not unlock a guardian offline', async () => {
  const { store } = await unlockOnline('guardian');
  lockInOutage(store);

  await expect(store.dispatch(unlockWithPin(VALID_PIN))).rejects.toMatchObject({
    code: 'server_unreachable',
  });
});

it('does not override a refusal by the server', async () => {
  const { store } = await unlockOnline('desk');
  store.dispatch(appLocked());
  mockApi({ 'POST /auth/pin/unlock': createErrorResponse(401, 'invalid_pin') });

  await expect(store.dispatch(unlockWithPin(VALID_PIN))).rejects.toMatchObject({
    code: 'invalid_pin',
  });
});

it.each([72, -1])(
  'refuses an offline unlock %i hours from the last server contact',
  async hours => {
    const { store } = await unlockOnline('desk');
    lockInOutage(store);

    shiftClock(hours);

    await expect(
      store.dispatch(unlockWithPin(VALID_PIN)),
    ).rejects.toMatchObject({ code: 'offline_unlock_expired' });
  },
);

it('restarts the 72 hours at each server contact', async () => {
  const { store } = await unlockOnline('desk');
  shiftClock(71);
  store.dispatch(serverReachabilityChanged(true));
  lockInOutage(store);
  shiftClock(71);

  await store.dispatch(unlockWithPin(VALID_PIN));

  expect(selectAuthStatus(store.getState())).toBe('active');
});

it('keeps counting offline failures after a restart', async () => {
  const { store, services } = await unlockOnline('desk');
  lockInOutage(store);
  await submitInvalidPins(store, 3);

  const restartedStore = await startStore(services, 'desk');

  await expect(
    restartedStore.dispatch(unlockWithPin(INVALID_PIN)),
  ).rejects.toMatchObject({
    details: { attemptsRemaining: 1 },
  });
});

it('stays locked out after five offline failures and a restart', async () => {
  const { store, services } = await unlockOnline('desk');
  lockInOutage(store);
  await submitInvalidPins(store, 5);

  const restartedStore = await startStore(services, 'desk');

  expect(selectAuthStatus(restartedStore.getState())).toBe('lockedOut');
});

it('keeps the event queue through a lockout and a restart', async () => {
  const { store, services } = await unlockOnline('desk');
  lockInOutage(store);
  store.dispatch(enqueueCheckIn());
  await submitInvalidPins(store, 5);

  const restartedStore = await startStore(services, 'desk');

  expect(selectQueuedEventCount(restartedStore.getState())).toBe(1);
});

it('ignores a biometric unlock that completes after a lockout', async () => {
  const { store } = await unlockOnline('desk');
  lockInOutage(store);
  await submitInvalidPins(store, 5);

  store.dispatch(completeUnlock(createProfile('desk')));

  expect(selectAuthStatus(store.getState())).toBe('lockedOut');
});

it('unlocks offline with a changed PIN', async () => {
  const { store } = await unlockOnline('desk');
  await store.dispatch(changePin({ pin: NEW_PIN, currentPin: VALID_PIN }));
  lockInOutage(store);

  await store.dispatch(unlockWithPin(NEW_PIN));

  expect(selectAuthStatus(store.getState())).toBe('active');
});

it('completes a PIN change whose first response was lost', async () => {
  const { store } = await unlockOnline('guardian');
  mockApi({
    'POST /auth/pin': createErrorResponse(401, 'invalid_pin'),
    'POST /auth/pin/unlock': createProfile('guardian'),
  });

  await expect(
    store.dispatch(changePin({ pin: NEW_PIN, currentPin: VALID_PIN })),
  ).resolves.toBeUndefined();
});

it('unlocks through the server when the offline record is unreadable', async () => {
  const { store, services } = await unlockOnline('desk');
  store.dispatch(appLocked());
  jest
    .spyOn(services.credentials, 'getSecret')
    .mockRejectedValue(new Error('Decryption failed'));

  await store.dispatch(unlockWithPin(VALID_PIN));

  expect(selectAuthStatus(store.getState())).toBe('active');
});

it('does not store the PIN in clear', async () => {
  const { services } = await unlockOnline('desk');

  expect(await services.credentials.getSecret('offlinePin')).not.toContain(
    VALID_PIN,
  );
});
