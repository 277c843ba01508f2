import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createStore } from '../store';
import { api } from './generated-api';

function requestHealth(response) {
  mockApi({ 'GET /health': response });
  return createStore(createFakeServices()).dispatch(
    api.endpoints.getHealth.initiate(),
  );
}

it.each([
  ['a network error', throwNetworkError],
  ['an empty body', new Response('')],
  ['a Wi-Fi login page', new Response('<html>Sign in</html>')],
  ['a proxy error', new Response('Bad Gateway', { status: 502 })],
])('treats %s as no answer', async (_name, response) => {
  const { error } = await requestHealth(response);

  expect(error.code).toBe('server_unreachable');
});

it('returns the code and details of an API error', async () => {
  const { error } = await requestHealth(
    createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 9 }),
  );

  expect(error).toEqual({
    status: 429,
    code: 'rate_limited',
    details: { retryAfterSeconds: 9 },
  });
});

it.each([
  ['getHealth', true],
  ['exportAttendanceReport', false],
])('after a minute, %s is aborted: %s', async (endpointName, isAborted) => {
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockReturnValue(new Promise(() => {}));
  createStore(createFakeServices()).dispatch(
    api.endpoints[endpointName].initiate({}),
  );

  await jest.advanceTimersByTimeAsync(60_000);

  const [request] = fetchMock.mock.lastCall;
  expect(request.signal.aborted).toBe(isAborted);
});
