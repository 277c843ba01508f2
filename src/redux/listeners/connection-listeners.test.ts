import { advanceTime, flushAsyncWork } from '../../../test/actions';
import { mockApi, throwNetworkError } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { createTestStore } from '../../../test/render';
import { api } from '../api/generated-api';
import { refetchProfile } from '../api/refetch';

const CLOSURES_ROUTE = 'GET /closures';
const FIRST_PROBE_DELAY_MS = 1000;
const selectClosuresQuery = api.endpoints.listClosures.select();

function mockClosures(response: unknown) {
  return mockApi({
    'GET /profile': createProfile('guardian'),
    [CLOSURES_ROUTE]: response,
  });
}

async function subscribeToClosures() {
  const store = createTestStore({ profile: createProfile('guardian') });
  await flushAsyncWork();
  store.dispatch(api.endpoints.listClosures.initiate());
  await flushAsyncWork();
  return store;
}

it('refetches a failed query once a probe reaches the server', async () => {
  mockClosures(throwNetworkError);
  const store = await subscribeToClosures();
  mockClosures({ items: [] });

  await advanceTime(FIRST_PROBE_DELAY_MS);

  expect(selectClosuresQuery(store.getState()).isSuccess).toBe(true);
});

it('refetches a failed query when another request ends the outage', async () => {
  mockClosures(throwNetworkError);
  const store = await subscribeToClosures();
  mockClosures({ items: [] });

  store.dispatch(refetchProfile());
  await advanceTime(FIRST_PROBE_DELAY_MS);

  expect(selectClosuresQuery(store.getState()).isSuccess).toBe(true);
});

it('backs off while one route keeps failing and the probe succeeds', async () => {
  const requests = mockClosures(throwNetworkError);
  await subscribeToClosures();

  await advanceTime(20_000);

  // At 0, 1, 3, 7 and 15 seconds.
  expect(requests.filter(({ route }) => route === CLOSURES_ROUTE)).toHaveLength(
    5,
  );
});
