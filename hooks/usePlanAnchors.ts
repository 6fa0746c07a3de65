import { useMemo, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { space } from '@/theme';

import type { Scroller } from './useDragOrder';

export interface Anchors extends Scroller {
  /** Makes a ref callback that registers a view under a name. */
  at: (name: string) => (view: View | null) => void;
  scrollTo: (name: string) => void;
  /** For the scroll view. They also keep the field being typed in above the keyboard. */
  handlers: ScrollViewProps;
}

/** The anchor of the view that holds all the others. */
export const FORM_TOP = 'form';

/** Scrolls a form to a named part, however deeply that part is nested. */
export function usePlanAnchors(scrollRef: { current: ScrollView | null }): Anchors {
  const [views] = useState(() => new Map<string, View>());
  const offset = useRef(0);
  const focused = useRef<View | null>(null);
  return useMemo(() => {
    const scrollBy = (distance: number): void =>
      scrollRef.current?.scrollTo({ y: Math.max(offset.current + distance, 0), animated: false });
    const measure = (
      view: View | null | undefined,
      onMeasured: (top: number, height: number) => void
    ): void =>
      views
        .get(FORM_TOP)
        ?.measureInWindow((_formX, formY) =>
          view?.measureInWindow?.((_x, y, _width, height) => onMeasured(y - formY, height))
        );
    return {
      at: (name) => (view) => {
        if (view) views.set(name, view);
        else views.delete(name);
      },
      position: () => offset.current,
      scrollBy,
      scrollTo: (name) =>
        measure(views.get(name), (top) =>
          scrollRef.current?.scrollTo({ y: Math.max(top - space.sm, 0) })
        ),
      handlers: {
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
        onFocus: ({ target }) => void (focused.current = target as View),
        onBlur: () => void (focused.current = null),
        // The keyboard shrinks the scroll view, and iOS then leaves its content where it was.
        onLayout: ({ nativeEvent: { layout } }) =>
          measure(focused.current, (top, height) => {
            const hidden = top + height + space.sm - offset.current - layout.height;
            if (hidden > 0) scrollBy(hidden);
          }),
      },
    };
  }, [scrollRef, views]);
}
