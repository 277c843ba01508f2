import {
  CHECKED_IN,
  createDay,
  createSnapshot,
  createStudent,
  READY,
  TODAY,
} from '../../../test/desk';
import { mockApi } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { createTestStore } from '../../../test/render';
import { saveToken } from '../../services/credentials/stored-session';
import type { Services } from '../../services/services';
import { centerDataCleared } from '../actions';
import type { StudentDaySchema } from '../api/generated-api';
import {
  rosterReceived,
  selectRoster,
  snapshotReceived,
} from '../slices/desk-cache-slice';
import { createSocketAction } from '../socket-events';
import { openStore, type AppStore } from '../store';
import { selectDeskDays } from './desk-selectors';

const MAYA = 'Maya Okafor';
const TOMORROW = '2027-01-14';
const attendanceUpdated = createSocketAction('attendance:updated');

function createDesk(days: StudentDaySchema[]) {
  mockApi({});
  const services = createFakeServices();
  const store = createTestStore({ profile: createProfile('desk'), services });
  store.dispatch(rosterReceived([createStudent(MAYA)]));
  store.dispatch(snapshotReceived(createSnapshot(days)));
  return { store, services };
}

async function restartApp(services: Services) {
  await saveToken(services, 'test-token');
  return openStore(services);
}

function getStatus(
  store: AppStore,
  date = TODAY,
  overnightDate: string | null = null,
) {
  return selectDeskDays(store.getState(), date, overnightDate).get(MAYA)
    ?.attendances[0]?.status;
}

it('ignores a socket event that is older than the fetched state', () => {
  const { store } = createDesk([createDay(MAYA, READY, 2)]);

  store.dispatch(attendanceUpdated(createDay(MAYA, CHECKED_IN, 1)));

  expect(getStatus(store)).toBe('ready');
});

it('ignores a socket event that is older than the previous one', () => {
  const { store } = createDesk([]);

  store.dispatch(attendanceUpdated(createDay(MAYA, READY, 2)));
  store.dispatch(attendanceUpdated(createDay(MAYA, CHECKED_IN, 1)));

  expect(getStatus(store)).toBe('ready');
});

it.each([
  ['older', 1, 'checked_in'],
  ['newer', 3, 'expected'],
])(
  'keeps the higher version when a fetch is %s than a socket event',
  (_age, fetchedVersion, expectedStatus) => {
    const { store } = createDesk([]);
    store.dispatch(attendanceUpdated(createDay(MAYA, CHECKED_IN, 2)));

    store.dispatch(
      snapshotReceived(createSnapshot([createDay(MAYA, {}, fetchedVersion)])),
    );

    expect(getStatus(store)).toBe(expectedStatus);
  },
);

it('restores the roster after a restart', async () => {
  const { services } = createDesk([]);

  const restartedStore = await restartApp(services);

  expect(selectRoster(restartedStore.getState())).toEqual([
    createStudent(MAYA),
  ]);
});

it('restores a later day’s expected students after a restart', async () => {
  const { services } = createDesk([createDay(MAYA, { date: '2027-01-19' })]);

  expect(getStatus(await restartApp(services), '2027-01-19')).toBe('expected');
});

it('restores a live update after a restart', async () => {
  const { store, services } = createDesk([createDay(MAYA)]);

  store.dispatch(attendanceUpdated(createDay(MAYA, CHECKED_IN, 1)));

  expect(getStatus(await restartApp(services))).toBe('checked_in');
});

it('rewrites neither the roster nor the week for a live update', () => {
  const { store, services } = createDesk([createDay(MAYA)]);
  const setItem = jest.spyOn(services.storage, 'setItem');

  store.dispatch(attendanceUpdated(createDay(MAYA, CHECKED_IN, 1)));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    'desk-cache:updatedDays',
  ]);
});

it('removes the stored cache with the center’s data', async () => {
  const { store, services } = createDesk([createDay(MAYA)]);

  store.dispatch(centerDataCleared());

  expect((await restartApp(services)).getState().deskCache).toEqual({
    roster: null,
    snapshot: null,
    updatedDays: {},
  });
});

it('carries a visit without a pickup past midnight', () => {
  const { store } = createDesk([createDay(MAYA, READY)]);

  expect(getStatus(store, TOMORROW, TODAY)).toBe('ready');
});

it('does not carry a confirmed pickup past midnight', () => {
  const { store } = createDesk([
    createDay(MAYA, { ...READY, status: 'picked_up', pickupMethod: 'staff' }),
  ]);

  expect(getStatus(store, TOMORROW, TODAY)).toBeUndefined();
});
