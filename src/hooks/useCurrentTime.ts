import { useEffect, useState } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectServerOffsetMs } from '../redux/slices/clock-slice';

const TICK_INTERVAL_MS = 10_000;

/** Returns the server's time in epoch milliseconds, and re-renders as it advances. */
export function useCurrentTime(): number {
  const serverOffsetMs = useAppSelector(selectServerOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(
      () => setDeviceTime(Date.now()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return deviceTime + serverOffsetMs;
}
