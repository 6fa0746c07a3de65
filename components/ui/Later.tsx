import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Turns true after the frame in which `isWanted` first does, in a render that yields to input. */
export function useUnhurried(isWanted: boolean): boolean {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    if (isWanted) startTransition(() => setDue(true));
  }, [isWanted]);
  return isDue;
}

/** For what starts out of view: it is drawn after its screen has come to the front. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useUnhurried(useIsFocused()) && children;
}
