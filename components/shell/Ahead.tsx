import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useUnhurried } from '@/components/ui/Later';

/** Draws a tab that is not yet in front without hurry, so that the first switch only shows it. */
export function Ahead({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (useUnhurried(true) || isFocused) && children;
}
