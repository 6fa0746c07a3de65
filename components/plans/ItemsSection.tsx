import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { useDragOrder } from '@/hooks/useDragOrder';
import type { Anchors } from '@/hooks/usePlanAnchors';
import type { FormItem, ItemActions } from '@/hooks/usePlanForm';
import { MAX_ITEMS } from '@/rules/plans/limits';

import { DraggableRow } from './DraggableRow';
import { PlanPoseIds } from './ItemConcern';
import { ItemPicker } from './ItemPicker';
import { ItemRow } from './ItemRow';

interface ItemsSectionProps {
  items: FormItem[];
  actions: ItemActions;
  /** About the list as a whole. A wrong hold is reported on its own row. */
  error?: string;
  showsErrors: boolean;
  anchors: Anchors;
}

export const ItemsSection = memo(function ItemsSection({
  items,
  actions,
  error,
  showsErrors,
  anchors,
}: ItemsSectionProps): ReactElement {
  const [isPicking, setPicking] = useState(false);
  const count = items.length;
  const order = useDragOrder(
    items.map(({ key }) => key),
    anchors,
    actions.move
  );
  return (
    <View ref={anchors.at('items')} collapsable={false}>
      <Section title={count > 0 ? `Poses (${count})` : 'Poses'}>
        {count > 0 ? (
          <PlanPoseIds value={items.map(({ poseId }) => poseId)}>
            <View>
              {items.map((item, index) => (
                <DraggableRow
                  key={item.key}
                  ref={anchors.at(item.key)}
                  order={order}
                  rowKey={item.key}
                  index={index}
                >
                  <ItemRow
                    item={item}
                    index={index}
                    isLast={index === count - 1}
                    showsErrors={showsErrors}
                    actions={actions}
                  />
                </DraggableRow>
              ))}
            </View>
          </PlanPoseIds>
        ) : (
          <AppText variant="small" color="second">
            Choose poses or mudras in the order you want to practise them.
          </AppText>
        )}
        <FieldError text={error} />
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
