import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Returns `[remainingSeconds, startCountdown]`. It follows the clock, as timers stop while the user reads e-mail. */
export default function useCountdown(initialSeconds) {
  const [now, setNow] = useState(Date.now);
  const [endTime, setEndTime] = useState(now + initialSeconds * SECOND_MS);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - now) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  function startCountdown(seconds) {
    const startTime = Date.now();
    setNow(startTime);
    setEndTime(startTime + seconds * SECOND_MS);
  }
  return [remainingSeconds, startCountdown];
}
