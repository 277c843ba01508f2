import { FakePush } from '../../../dev/FakePush';
import { advanceTime, flushAsyncWork } from '../../../test/actions';
import { mockApi } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { createTestStore } from '../../../test/render';
import { api } from '../api/generated-api';
import { appLocked } from '../slices/auth-slice';

const CLOSURES_ROUTE = 'GET /closures';

function delayResponse(body: unknown, delayMs: number) {
  return () => new Promise(resolve => setTimeout(resolve, delayMs, body));
}

/** Signs a guardian in with the closures loaded, and returns the socket's handlers. */
async function openSocket(responseByRoute = {}) {
  const profile = createProfile('guardian');
  const requests = mockApi({
    'GET /profile': profile,
    [CLOSURES_ROUTE]: { items: [] },
    ...responseByRoute,
  });
  const push = new FakePush();
  const disconnect = jest.fn();
  const connect = jest.fn(() => disconnect);
  const services = createFakeServices({ push, realtime: { connect } });
  const store = createTestStore({ profile, services });
  store.dispatch(api.endpoints.listClosures.initiate());
  await flushAsyncWork();
  requests.length = 0;
  const [, handlers] = connect.mock.lastCall;
  const countRefetches = () =>
    requests.filter(({ route }) => route === CLOSURES_ROUTE).length;
  return { store, push, handlers, disconnect, countRefetches };
}

it('refetches a subscribed query after connecting', async () => {
  const { handlers, countRefetches } = await openSocket();

  handlers.onConnect();
  await flushAsyncWork();

  expect(countRefetches()).toBe(1);
});

it('displays a missed notification whose list is the last response after connecting', async () => {
  const { handlers, push } = await openSocket({
    'GET /notifications/unacknowledged': delayResponse(
      { items: [{ id: 'notification-1', category: 'pickup' }] },
      500,
    ),
  });

  handlers.onConnect();
  await advanceTime(1000);

  expect(push.sentMessages).toHaveLength(1);
});

it('refetches at the start and the end of a burst of invalidations', async () => {
  const { handlers, countRefetches } = await openSocket();

  for (let index = 0; index < 5; index += 1) {
    handlers.onEvent('cache:invalidated', { tags: ['closures'] });
    await flushAsyncWork();
  }
  await advanceTime(5000);

  expect(countRefetches()).toBe(2);
});

it('refetches a query that was invalidated during its first load', async () => {
  const listSlots = jest.fn(delayResponse({ items: [] }, 500));
  const { store, handlers } = await openSocket({ 'GET /slots': listSlots });
  store.dispatch(api.endpoints.listSlots.initiate());
  await flushAsyncWork();

  handlers.onEvent('cache:invalidated', { tags: ['slots'] });
  await advanceTime(1000);

  expect(listSlots).toHaveBeenCalledTimes(2);
});

it('refetches a query that was invalidated during a refetch', async () => {
  const { handlers, countRefetches } = await openSocket({
    [CLOSURES_ROUTE]: delayResponse({ items: [] }, 500),
  });
  await advanceTime(500);
  handlers.onConnect();
  await flushAsyncWork();

  handlers.onEvent('cache:invalidated', { tags: ['closures'] });
  await advanceTime(1000);

  expect(countRefetches()).toBe(2);
});

it.each([
  ['query', 'GET /slots', () => api.endpoints.listSlots.initiate()],
  [
    'mutation',
    'POST /imports/import-1/confirm',
    () => api.endpoints.confirmImport.initiate({ id: 'import-1' }),
  ],
])(
  'refetches an invalidated query while an unrelated %s is pending',
  async (_kind, slowRoute, startRequest) => {
    const { store, handlers, countRefetches } = await openSocket({
      [slowRoute]: delayResponse({}, 15_000),
    });
    store.dispatch(startRequest());
    await flushAsyncWork();

    handlers.onEvent('cache:invalidated', { tags: ['closures'] });
    await flushAsyncWork();

    expect(countRefetches()).toBe(1);
  },
);

it('disconnects when the app locks', async () => {
  const { store, disconnect } = await openSocket();

  store.dispatch(appLocked());

  expect(disconnect).toHaveBeenCalledTimes(1);
});
