import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

import { duration } from '@/theme';

/** Eases a value to its place, or puts it there at once for someone who asks for less motion. */
export function glide(value: Animated.Value, toValue: number, onArrival?: () => void): void {
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
    Animated.timing(value, {
      toValue,
      duration: isReduced ? 0 : duration.fast,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    }).start(onArrival)
  );
}
