import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckRow } from '@/components/ui/CheckRow';
import { useConditions, useConditionToggle } from '@/hooks/useConditions';
import { CONDITION_NAMES } from '@/rules/conditions';
import { CONDITIONS } from '@/types/pose';

export function ConditionList(): ReactElement {
  const conditions = useConditions();
  const toggle = useConditionToggle();
  return (
    <View role="group" aria-label="My conditions">
      {CONDITIONS.map((condition) => (
        <CheckRow
          key={condition}
          text={CONDITION_NAMES[condition]}
          checked={conditions.includes(condition)}
          onPress={() => toggle(condition)}
        />
      ))}
    </View>
  );
}
