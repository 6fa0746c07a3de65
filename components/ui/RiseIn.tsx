import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

import { duration, space } from '@/theme';

/** Fades and lifts its content once, when it first appears, unless motion is reduced. */
export function RiseIn({ children }: { children: ReactNode }): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: reduced ? 0 : duration.normal,
        easing: Easing.out(Easing.quad),
        useNativeDriver: Platform.OS !== 'web',
      }).start()
    );
    return () => progress.stopAnimation();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [space.md, 0] });
  return (
    <Animated.View style={{ flex: 1, opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
