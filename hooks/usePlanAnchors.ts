import { useMemo, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { space } from '@/theme';

import type { Scroller } from './useDragOrder';

export interface Anchors extends Scroller {
  /** Makes a ref callback that registers a view under a name. */
  at: (name: string) => (view: View | null) => void;
  scrollTo: (name: string) => void;
  onScroll: ScrollViewProps['onScroll'];
}

/** The anchor of the view that holds all the others. */
export const FORM_TOP = 'form';

/** Scrolls a form to a named part, however deeply that part is nested. */
export function usePlanAnchors(scrollRef: { current: ScrollView | null }): Anchors {
  const [views] = useState(() => new Map<string, View>());
  const offset = useRef(0);
  return useMemo(
    () => ({
      at: (name) => (view) => {
        if (view) views.set(name, view);
        else views.delete(name);
      },
      onScroll({ nativeEvent }) {
        offset.current = nativeEvent.contentOffset.y;
      },
      position: () => offset.current,
      scrollBy: (distance) =>
        scrollRef.current?.scrollTo({ y: Math.max(offset.current + distance, 0), animated: false }),
      scrollTo(name) {
        views.get(FORM_TOP)?.measureInWindow((_formX, formY) =>
          views.get(name)?.measureInWindow((_x, y) => {
            scrollRef.current?.scrollTo({ y: Math.max(y - formY - space.sm, 0) });
          })
        );
      },
    }),
    [scrollRef, views]
  );
}
