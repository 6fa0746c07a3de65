import { memo, useCallback, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import type { Anchors } from '@/hooks/usePlanAnchors';
import type { FormItem, ItemActions } from '@/hooks/usePlanForm';
import { MAX_ITEMS } from '@/rules/plans/limits';
import { space, TOUCH_TARGET } from '@/theme';

import { ItemPicker } from './ItemPicker';
import { ItemRow } from './ItemRow';

interface ItemsSectionProps {
  items: FormItem[];
  actions: ItemActions;
  /** About the list as a whole. A wrong hold is reported on its own row. */
  error?: string;
  showsErrors: boolean;
  anchors: Anchors;
  /** Scrolled when a drag nears its edge. */
  scrollRef: AnimatedRef<ScrollView>;
}

export const ItemsSection = memo(function ItemsSection({
  items,
  actions,
  error,
  showsErrors,
  anchors,
  scrollRef,
}: ItemsSectionProps): ReactElement {
  const [isPicking, setPicking] = useState(false);
  const count = items.length;
  const renderItem = useCallback<SortableGridRenderItem<FormItem>>(
    ({ item, index }) => (
      <View ref={anchors.at(item.key)} collapsable={false}>
        <ItemRow
          item={item}
          index={index}
          isLast={index === count - 1}
          showsErrors={showsErrors}
          actions={actions}
        />
      </View>
    ),
    [actions, anchors, count, showsErrors]
  );

  return (
    <View ref={anchors.at('items')} collapsable={false}>
      <Section title={count > 0 ? `Poses (${count})` : 'Poses'}>
        {count > 0 ? (
          <Sortable.Grid
            customHandle
            data={items}
            renderItem={renderItem}
            rowGap={space.sm}
            overDrag="vertical"
            activeItemScale={1.02}
            dragActivationDelay={0}
            dragActivationFailOffset={TOUCH_TARGET}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollRef}
            onDragEnd={({ fromIndex, toIndex }) => actions.move(fromIndex, toIndex)}
          />
        ) : (
          <AppText variant="small" color="second">
            Choose poses or mudras in the order you want to practise them.
          </AppText>
        )}
        {error !== undefined && (
          <AppText role="alert" variant="small" color="errorText">
            {error}
          </AppText>
        )}
        {count < MAX_ITEMS ? (
          <Button
            title="Add poses"
            icon="add"
            variant="outlined"
            onPress={() => setPicking(true)}
          />
        ) : (
          <AppText variant="small" color="second">
            A plan holds at most {MAX_ITEMS} poses. Remove one to add another.
          </AppText>
        )}
      </Section>
      {isPicking && (
        <ItemPicker
          room={MAX_ITEMS - count}
          onAdd={actions.add}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
});
