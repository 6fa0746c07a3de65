import { useEffect, useState } from 'react';

const TICK_MS = 250;

interface Countdown {
  secondsLeft: number;
  running: boolean;
  toggle: () => void;
}

/** Counts from timestamps, so a late timer never stretches a hold. */
export function useCountdown(seconds: number): Countdown {
  const [endsAt, setEndsAt] = useState<number | null>(null);
  const [secondsLeft, setSecondsLeft] = useState(seconds);

  useEffect(() => {
    if (endsAt === null) return;
    const timer = setInterval(() => {
      const left = Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
      setSecondsLeft(left);
      if (left === 0) setEndsAt(null);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [endsAt]);

  const running = endsAt !== null;
  const toggle = (): void =>
    setEndsAt(running ? null : Date.now() + (secondsLeft || seconds) * 1000);
  return { secondsLeft, running, toggle };
}
