import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { glide } from '@/components/ui/motion';
import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

const REVEALED_WIDTH = 90;
const SLOP = 12;

interface SwipeToDeleteProps {
  /** The row springs back at once, so this can ask before it deletes. */
  onDelete: () => void;
  /** A mouse swipe ends in a click on the row, so the row passes its presses through a filter. */
  children: (unlessSwiping: (press: () => void) => void) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .withTestId('swipe')
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationX }) =>
      shift.setValue(Math.min(Math.max(translationX, -REVEALED_WIDTH), 0))
    )
    .onEnd(({ translationX }, wasReleased) => {
      glide(shift, 0, () => setSwiping(false));
      if (wasReleased && translationX < -REVEALED_WIDTH / 2) onDelete();
    });
  return (
    <View>
      {isSwiping && (
        <View style={[StyleSheet.absoluteFill, styles.action]}>
          <Icon name="trash-outline" size={26} color="onFill" />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: shift }] }}>
          {children((press) => {
            if (!isSwiping) press();
          })}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xxl,
    borderRadius: radius.lg,
    backgroundColor: colors.errorFill,
  },
}));
