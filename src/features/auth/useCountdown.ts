import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts down from mount. It reads the clock, because timers pause while the app is suspended. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const interval = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
      if (elapsedSeconds >= durationSeconds) clearInterval(interval);
    }, 1000);
    return () => clearInterval(interval);
  }, [startTime, durationSeconds]);

  function restartCountdown(): void {
    setStartTime(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
