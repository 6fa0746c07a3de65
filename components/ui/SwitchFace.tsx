import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';

export function SwitchFace({ on }: { on: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        thumbColor={colors.onFill}
        trackColor={{ true: colors.accent, false: colors.fieldLine }}
      />
    </View>
  );
}
