import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Reads the clock on each tick, because timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(Math.round((currentTime - startTime) / SECOND_MS), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setCurrentTime(Date.now()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartTime(Date.now()) };
}
