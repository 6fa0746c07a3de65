import { useCallback, useEffect, useState } from 'react';

import { useOnReturn } from './useOnReturn';

/** The time to the minute, for relative times. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  const update = useCallback(() => setNow(Date.now()), []);
  useOnReturn(update);
  useEffect(() => {
    const timer = setInterval(update, 60_000);
    return () => clearInterval(timer);
  }, [update]);
  return now;
}
