import { useAppSelector } from '../redux/hooks';
import { selectActiveToken } from '../redux/slices/auth-slice';
import {
  selectIsOnline,
  selectIsSocketConnected,
} from '../redux/slices/connection-slice';

const NO_POLLING = 0;
const DISCONNECTED_INTERVAL_MS = 10_000;

/** The pollingInterval of a live query. Polling replaces the socket while that is down. */
export function usePollingInterval(connectedIntervalMs = NO_POLLING): number {
  return useAppSelector(state => {
    if (!selectIsOnline(state) || selectActiveToken(state) === null) {
      return NO_POLLING;
    }
    return selectIsSocketConnected(state)
      ? connectedIntervalMs
      : DISCONNECTED_INTERVAL_MS;
  });
}
