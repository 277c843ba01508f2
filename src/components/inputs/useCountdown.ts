import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down to a deadline, so that time in the background counts too. */
export function useCountdown(initialSeconds: number) {
  const [deadline, setDeadline] = useState(
    () => Date.now() + initialSeconds * SECOND_MS,
  );
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(Math.round((deadline - Date.now()) / SECOND_MS), 0),
        ),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  function restartCountdown(seconds: number) {
    setDeadline(Date.now() + seconds * SECOND_MS);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, restartCountdown };
}
