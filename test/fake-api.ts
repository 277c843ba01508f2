import { API_URL } from './fake-services';

interface RecordedRequest {
  route: string;
  body: unknown;
}

export function createErrorResponse(
  status: number,
  code: string,
  details = {},
) {
  return Response.json({ code, message: code, details }, { status });
}

/**
 * Answers fetch from responseByRoute, whose keys look like "GET /students". A value is a JSON
 * body, a Response, or a function of the request body that returns either. Any other route gets
 * 404. Returns the requests made so far.
 */
export function mockApi(responseByRoute: Record<string, unknown>) {
  const requests: RecordedRequest[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async request => {
    const route = `${request.method} ${request.url.replace(API_URL, '').split('?')[0]}`;
    const body = await request.json().catch(() => undefined);
    requests.push({ route, body });
    if (!(route in responseByRoute)) {
      return createErrorResponse(404, 'not_found');
    }
    const handler = responseByRoute[route];
    const result =
      typeof handler === 'function' ? await handler(body) : handler;
    return result instanceof Response ? result.clone() : Response.json(result);
  });
  return requests;
}

export function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}
