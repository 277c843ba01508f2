import { acceptCheckIns, TODAY } from '../../../test/desk';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { createTestStore } from '../../../test/render';
import { centerDataCleared } from '../actions';
import { signedOut } from '../slices/auth-slice';
import { networkChanged } from '../slices/connection-slice';
import {
  selectPendingEvents,
  selectQueuedEventCount,
  selectRejectedEvents,
} from '../slices/event-queue-slice';
import { profileReceived } from '../slices/profile-slice';
import type { AppStore } from '../store';
import { enqueueEvent } from './event-queue';
import { syncRequested } from './event-sync';

const SYNC_ROUTE = 'POST /attendance/events';

function createDesk(
  respond: unknown = throwNetworkError,
  profile = createProfile('desk'),
) {
  const requests = mockApi({
    [SYNC_ROUTE]: respond,
    'GET /profile': throwNetworkError,
  });
  const services = createFakeServices();
  return {
    services,
    store: createTestStore({ profile, services }),
    listBatches: () =>
      requests
        .filter(({ route }) => route === SYNC_ROUTE)
        .map(({ body }) => body.events),
  };
}

function checkIn(store: AppStore, studentId = 'maya') {
  const student = { id: studentId, name: studentId };
  return store.dispatch(
    enqueueEvent({ student, date: TODAY }, { type: 'check_in' }),
  );
}

function listQueuedEvents(store: AppStore) {
  return selectPendingEvents(store.getState()).map(event => event.body);
}

async function syncCheckIns(store: AppStore, studentIds: string[]) {
  store.dispatch(networkChanged(false));
  studentIds.forEach(studentId => checkIn(store, studentId));
  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(50);
}

describe('storage', () => {
  it('keeps an event across a restart right after the tap', () => {
    const { store, services } = createDesk();
    const clientEventId = checkIn(store);

    const restartedStore = createTestStore({
      profile: createProfile('desk'),
      services,
    });

    expect(listQueuedEvents(restartedStore)).toMatchObject([{ clientEventId }]);
  });

  it('does not show an event that could not be stored', () => {
    const { store, services } = createDesk();
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce(() => {
      throw new Error('disk full');
    });

    expect(() => checkIn(store)).toThrow('disk full');
    expect(listQueuedEvents(store)).toEqual([]);
  });

  it('keeps events and their recorder for the next staff member after sign-out', () => {
    const { store } = createDesk();
    checkIn(store);
    const nextProfile = createProfile('admin');
    nextProfile.membership.id = 'membership-2';

    store.dispatch(signedOut());
    store.dispatch(centerDataCleared());
    store.dispatch(profileReceived(nextProfile));

    expect(listQueuedEvents(store)).toMatchObject([
      { recordedById: 'membership-1' },
    ]);
  });

  it.each([
    [
      'staff of another center',
      () => createProfile('desk', { id: 'center-2' }),
    ],
    ['a tutor', () => createProfile('tutor')],
    ['a guardian', () => createProfile('guardian')],
  ])('does not load the queue for %s', (_description, createOtherProfile) => {
    const { store, services } = createDesk();
    checkIn(store);

    const otherStore = createTestStore({
      profile: createOtherProfile(),
      services,
    });

    expect(listQueuedEvents(otherStore)).toEqual([]);
  });

  it.each([
    [401, 'unauthenticated'],
    [423, 'pin_locked'],
  ])('keeps events when the server answers %i %s', async (status, code) => {
    const { store, services } = createDesk(createErrorResponse(status, code));
    await syncCheckIns(store, ['maya']);

    const nextStore = createTestStore({
      profile: createProfile('desk'),
      services,
    });

    expect(listQueuedEvents(nextStore)).toHaveLength(1);
  });

  it('moves a queue with an unknown format version to its own key', () => {
    mockApi({});
    const services = createFakeServices();
    const storedText = JSON.stringify({ version: 2, events: ['check-in'] });
    services.storage.setItem('event-queue:center-1', storedText);
    const setItem = jest.spyOn(services.storage, 'setItem');

    createTestStore({ profile: createProfile('desk'), services });

    expect(setItem).toHaveBeenCalledWith(
      expect.stringContaining('unreadable'),
      storedText,
    );
  });
});

describe('event time', () => {
  it('adds the server offset to the device clock', async () => {
    const profile = {
      ...createProfile('desk'),
      serverTime: '2027-01-13T21:10:00.000Z',
    };
    mockApi({ 'GET /profile': profile });
    const store = createTestStore({ profile });
    await jest.advanceTimersByTimeAsync(0);

    checkIn(store);

    expect(listQueuedEvents(store)).toMatchObject([{ at: profile.serverTime }]);
  });

  it('is later than the previous event after the clock is set back', () => {
    const { store } = createDesk();
    checkIn(store);

    jest.setSystemTime(new Date('2027-01-13T20:00:00Z'));
    checkIn(store, 'leo');

    expect(listQueuedEvents(store)[1].at).toBe('2027-01-13T21:00:00.001Z');
  });

  it('returns to the clock once an event from a wrong future clock has synced', async () => {
    const { store } = createDesk(acceptCheckIns);
    jest.setSystemTime(new Date('2030-01-01T00:00:00Z'));
    checkIn(store);
    jest.setSystemTime(new Date('2027-01-13T21:00:00Z'));
    await jest.advanceTimersByTimeAsync(60_000);

    checkIn(store, 'leo');

    expect(listQueuedEvents(store)).toMatchObject([
      { at: '2027-01-13T21:01:00.000Z' },
    ]);
  });
});

describe('sync', () => {
  it('sends nothing without a network', async () => {
    const { store, listBatches } = createDesk(acceptCheckIns);
    store.dispatch(networkChanged(false));

    checkIn(store);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listBatches()).toEqual([]);
  });

  it('sends events in order, in batches of at most 200', async () => {
    const { store, listBatches } = createDesk(acceptCheckIns);
    const studentIds = Array.from(
      { length: 201 },
      (_, index) => `student-${index}`,
    );

    await syncCheckIns(store, studentIds);

    expect(
      listBatches().map(batch => batch.map(event => event.studentId)),
    ).toEqual([studentIds.slice(0, 200), studentIds.slice(200)]);
  });

  it('sends an event that was queued during a request in the next batch', async () => {
    const { store, listBatches } = createDesk(acceptCheckIns);

    checkIn(store, 'maya');
    checkIn(store, 'leo');
    await jest.advanceTimersByTimeAsync(50);

    expect(listBatches()).toMatchObject([
      [{ studentId: 'maya' }],
      [{ studentId: 'leo' }],
    ]);
  });

  it.each(['applied', 'duplicate', 'ignored'])(
    'dequeues an event whose result is %s',
    async status => {
      const { store } = createDesk(({ events: [{ clientEventId }] }) => ({
        results: [{ clientEventId, status }],
        days: [],
      }));

      await syncCheckIns(store, ['maya']);

      expect(selectQueuedEventCount(store.getState())).toBe(0);
    },
  );

  it.each([
    ['a network error', throwNetworkError],
    ['an empty body', () => new Response('')],
    ['a Wi-Fi login page', () => new Response('<html>Log in</html>')],
    ['JSON without results', {}],
    ['results for no event', { results: [], days: [] }],
    ['a server error', createErrorResponse(500, 'internal_error')],
  ])(
    'keeps the event and counts a try after %s',
    async (_description, response) => {
      const { store } = createDesk(response);

      checkIn(store);
      await jest.advanceTimersByTimeAsync(50);

      expect(selectPendingEvents(store.getState())).toMatchObject([
        { tries: 1 },
      ]);
    },
  );

  it('doubles the retry delay up to 30 seconds', async () => {
    const startTimeMs = Date.now();
    const attemptSeconds: number[] = [];
    const { store } = createDesk(() => {
      attemptSeconds.push(Math.round((Date.now() - startTimeMs) / 1000));
      throwNetworkError();
    });

    checkIn(store);
    await jest.advanceTimersByTimeAsync(100_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('retries at once when staff ask for it', async () => {
    const { store, listBatches } = createDesk();
    checkIn(store);
    await jest.advanceTimersByTimeAsync(50);

    store.dispatch(syncRequested());
    await jest.advanceTimersByTimeAsync(50);

    expect(listBatches()).toHaveLength(2);
  });

  it('moves a rejected event to the rejected list without blocking the next', async () => {
    const { store } = createDesk(({ events: [first, second] }) => ({
      results: [
        {
          clientEventId: first.clientEventId,
          status: 'rejected',
          code: 'unknown_student',
        },
        { clientEventId: second.clientEventId, status: 'applied' },
      ],
      days: [],
    }));

    await syncCheckIns(store, ['deleted', 'maya']);

    expect(listQueuedEvents(store)).toEqual([]);
    expect(selectRejectedEvents(store.getState())).toMatchObject([
      { studentName: 'deleted', code: 'unknown_student' },
    ]);
  });

  it('rejects only the event that makes a batch invalid', async () => {
    const { store } = createDesk(body =>
      body.events.some(event => event.studentId === 'invalid')
        ? createErrorResponse(422, 'validation_failed')
        : acceptCheckIns(body),
    );

    await syncCheckIns(store, ['maya', 'invalid', 'leo']);

    expect(listQueuedEvents(store)).toEqual([]);
    expect(selectRejectedEvents(store.getState())).toMatchObject([
      { studentName: 'invalid' },
    ]);
  });
});
