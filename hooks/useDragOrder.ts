import { useEffect, useRef, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { landingIndex, stepAside } from '@/rules/plans/reorder';

/** A drag this near the top or bottom of the screen scrolls the form. Header and footer count. */
const EDGE = 170;
const SCROLL_STEP = 10;
const SCROLL_EVERY_MS = 16;

export interface Scroller {
  position: () => number;
  scrollBy: (distance: number) => void;
}

interface Drag {
  from: number;
  to: number;
  height: number;
}

export interface DragOrder {
  /** How far the dragged row is from its place. */
  travel: Animated.Value;
  draggedIndex: number | undefined;
  /** How far another row has moved to make room. */
  offsetOf: (index: number) => number;
  gestureFor: (index: number) => PanGesture;
  setHeight: (key: string, height: number) => void;
}

/** Reorders rows of any height by dragging, inside a form that scrolls. */
export function useDragOrder(
  keys: readonly string[],
  scroller: Scroller,
  onMove: (from: number, to: number) => void
): DragOrder {
  const screenHeight = useWindowDimensions().height;
  const [travel] = useState(() => new Animated.Value(0));
  const [heights] = useState(() => new Map<string, number>());
  const [drag, setDrag] = useState<Drag>();
  const finger = useRef({ startY: 0, y: 0, startScroll: 0 });

  const follow = (from: number): number => {
    const { startY, y, startScroll } = finger.current;
    const distance = y - startY + scroller.position() - startScroll;
    const rowHeights = keys.map((key) => heights.get(key) ?? 0);
    const to = landingIndex(rowHeights, from, distance);
    travel.setValue(distance);
    setDrag((last) => (last?.to === to ? last : { from, to, height: rowHeights[from] }));
    return to;
  };

  useEffect(() => {
    if (!drag) return;
    const timer = setInterval(() => {
      const { startY, y } = finger.current;
      if (y < Math.min(EDGE, startY) && drag.to > 0) scroller.scrollBy(-SCROLL_STEP);
      else if (y > Math.max(screenHeight - EDGE, startY) && drag.to < keys.length - 1) {
        scroller.scrollBy(SCROLL_STEP);
      }
      follow(drag.from);
    }, SCROLL_EVERY_MS);
    return () => clearInterval(timer);
  });

  const gestureFor = (from: number): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .withTestId(`drag-${from}`)
      // Sooner than the form, which would take the same movement for a scroll.
      .minDistance(1)
      .onBegin(({ absoluteY }) => {
        finger.current = { startY: absoluteY, y: absoluteY, startScroll: scroller.position() };
      })
      .onUpdate(({ absoluteY }) => {
        finger.current.y = absoluteY;
        follow(from);
      })
      .onEnd((_, wasReleased) => {
        if (wasReleased) onMove(from, follow(from));
        setDrag(undefined);
        travel.setValue(0);
      });

  return {
    travel,
    draggedIndex: drag?.from,
    offsetOf: (index) => (drag ? stepAside(index, drag.from, drag.to) * drag.height : 0),
    gestureFor,
    setHeight: (key, height) => void heights.set(key, height),
  };
}
