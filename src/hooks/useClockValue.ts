import { useSyncExternalStore } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectServerOffsetMs } from '../redux/slices/clock-slice';

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a rarely changing value from the server's time, and re-renders only when it changes. */
export function useClockValue<Value extends string | boolean>(
  deriveValue: (now: number) => Value,
): Value {
  const serverOffsetMs = useAppSelector(selectServerOffsetMs);
  return useSyncExternalStore(subscribeToClock, () =>
    deriveValue(Date.now() + serverOffsetMs),
  );
}
