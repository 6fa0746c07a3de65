import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Time for the first tab to fill its list. */
const AFTER_START_MS = 300;

/** Draws a tab soon after the start, yielding to any input, so that the first switch only shows it. */
export function Ahead({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDue(true)), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return (isDue || isFocused) && children;
}
