import { UNREACHABLE_ERROR } from '../../utils/api-errors';

const SHORT_TIMEOUT_MS = 5000;

/** Stops waiting for request early, for a call whose caller can proceed without the server. */
export function limitWaitTime<Result>(
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(UNREACHABLE_ERROR), SHORT_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
