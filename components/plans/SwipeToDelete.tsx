import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/contexts/ThemeContext';
import { duration, radius, space } from '@/theme';

interface SwipeToDeleteProps {
  /** The row springs back at once, so this can ask before it deletes. */
  onDelete: () => void;
  /** A mouse swipe ends in a click on the row, so the row passes its presses through a filter. */
  children: (unlessSwiping: (press: () => void) => void) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [isSwiping, setSwiping] = useState(false);

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      containerStyle={[styles.frame, isSwiping && styles.revealed]}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onDelete();
      }}
      onSwipeableWillClose={() => setTimeout(() => setSwiping(false), duration.slow)}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-outline" size={26} color="onFill" />
        </View>
      )}
    >
      {children((press) => {
        if (!isSwiping) press();
      })}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: radius.lg },
  revealed: { backgroundColor: colors.errorFill },
  action: { justifyContent: 'center', paddingHorizontal: space.xxl },
}));
