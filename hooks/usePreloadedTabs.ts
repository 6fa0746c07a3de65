import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useRef } from 'react';

import { useIsTyping } from '@/contexts/typing';

/** Time for what the tabs would hold up: the first list filling, or a pose found by search opening. */
const WAIT_MS = { launched: 1000, typed: 300 };

/** Loads the tabs once, ahead of their first use. */
export function usePreloadedTabs(
  navigation: BottomTabBarProps['navigation'],
  routes: readonly string[]
): void {
  const isTyping = useIsTyping();
  const stage = useRef<keyof typeof WAIT_MS | 'done'>('launched');
  useEffect(() => {
    if (stage.current === 'done') return;
    if (isTyping) {
      stage.current = 'typed';
      return;
    }
    const timer = setTimeout(() => {
      stage.current = 'done';
      routes.forEach((route) => navigation.preload(route));
    }, WAIT_MS[stage.current]);
    return () => clearTimeout(timer);
  }, [isTyping, navigation, routes]);
}
