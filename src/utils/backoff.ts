const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the delay before the next try, after attemptCount failed ones. */
export function computeBackoffDelayMs(attemptCount: number): number {
  return Math.min(BASE_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
}
