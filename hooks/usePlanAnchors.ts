import { useMemo, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import { space } from '@/theme';

export interface Anchors {
  /** Makes a ref callback that registers a view under a name. */
  at: (name: string) => (view: View | null) => void;
  scrollTo: (name: string) => void;
}

/** The anchor of the view that holds all the others. */
export const FORM_TOP = 'form';

/** Scrolls a form to a named part, however deeply that part is nested. */
export function usePlanAnchors(scrollRef: { current: ScrollView | null }): Anchors {
  const [views] = useState(() => new Map<string, View>());
  return useMemo(
    () => ({
      at: (name) => (view) => {
        if (view) views.set(name, view);
        else views.delete(name);
      },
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
