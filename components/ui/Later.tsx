import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Turns true for good after a frame in which `isWanted` is, in a render that yields to input.
 * That render is given up if it stops being wanted.
 */
export function useUnhurried(isWanted: boolean): boolean {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    if (!isDue) startTransition(() => setDue(isWanted));
  }, [isDue, isWanted]);
  return isDue;
}

/** For what starts out of view: it is drawn after its screen has come to the front. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useUnhurried(useIsFocused()) && children;
}
