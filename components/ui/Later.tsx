import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** For what starts out of view: drawn after its screen's first frame, yielding to any input. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    if (isFocused) startTransition(() => setDue(true));
  }, [isFocused]);
  return isDue && children;
}
