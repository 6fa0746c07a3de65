import { useState } from 'react';

const stock = jest.requireActual('react-native-reanimated/mock');
const nothing = () => {};

// The stock hook forgets its value at every render and has no `modify`.
function makeMutable<Value>(initial: Value) {
  const mutable = {
    value: initial,
    get: () => mutable.value,
    set(next: Value | ((current: Value) => Value)) {
      mutable.value = next instanceof Function ? next(mutable.value) : next;
    },
    modify(change?: (current: Value) => Value) {
      if (change) mutable.set(change);
    },
    addListener: nothing,
    removeListener: nothing,
    _isReanimatedSharedValue: true,
  };
  return mutable;
}

/** Reanimated's own mock, completed with what sortables and swipeable rows call. */
export const reanimated = {
  ...stock,
  __esModule: true,
  makeMutable,
  isWorkletFunction: (value: unknown) => typeof value === 'function' && '__workletHash' in value,
  isSharedValue: (value: unknown) => Object(value)._isReanimatedSharedValue === true,
  useSharedValue: <Value>(initial: Value) => useState(() => makeMutable(initial))[0],
  useAnimatedRef: () => useState(() => ({ current: null }))[0],
  useFrameCallback: () => ({ setActive: nothing, isActive: false, callbackId: 0 }),
  useHandler: () => ({ context: {}, doDependenciesDiffer: false, useWeb: false }),
  useComposedEventHandler: () => nothing,
  useReducedMotion: () => false,
  LayoutAnimationConfig: ({ children }: { children: unknown }) => children,
};
