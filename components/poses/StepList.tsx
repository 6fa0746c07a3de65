import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} role="listitem" accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="label" color="onTint" centred>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.words}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  number: {
    minWidth: 26,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  words: { flex: 1 },
}));
