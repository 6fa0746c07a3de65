import type { ReactElement, ReactNode, Ref } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import type { DragOrder } from '@/hooks/useDragOrder';
import { space, TOUCH_TARGET } from '@/theme';

interface DraggableRowProps {
  order: DragOrder;
  rowKey: string;
  index: number;
  ref: Ref<View>;
  /** Leaves its top left corner free for the handle. */
  children: ReactNode;
}

export function DraggableRow({
  order,
  rowKey,
  index,
  ref,
  children,
}: DraggableRowProps): ReactElement {
  const isDragged = order.draggedIndex === index;
  const translateY = isDragged ? order.travel : order.offsetOf(index);
  return (
    <Animated.View
      ref={ref}
      onLayout={({ nativeEvent }) => order.setHeight(rowKey, nativeEvent.layout.height)}
      style={[styles.row, isDragged && styles.lifted, { transform: [{ translateY }] }]}
    >
      {children}
      <GestureDetector gesture={order.gestureFor(index)}>
        <View testID="drag-handle" collapsable={false} style={styles.handle}>
          <Icon name="reorder-three" size={26} color="hint" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  lifted: { zIndex: 1 },
  handle: {
    position: 'absolute',
    left: space.xs,
    width: TOUCH_TARGET,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
