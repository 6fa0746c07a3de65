import { useEffect, useState } from 'react';

import { elapsed, type Stopwatch } from '@/rules/session/player';

const FRAME_MS = 100;

/** A stopwatch's reading. Only the component that calls this renders at each tick. */
export function useElapsed(watch: Stopwatch): number {
  const [now, setNow] = useState(0);
  const running = watch.since !== null;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(Date.now()), FRAME_MS);
    return () => clearInterval(timer);
  }, [running]);
  return elapsed(watch, now);
}
