import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The text of each segment, by value, in order. */
  segments: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(segments) as Value[]).map((segment) => {
        const chosen = segment === value;
        return (
          <Tappable
            key={segment}
            role="radio"
            label={segments[segment]}
            aria-checked={chosen}
            onPress={() => onChange(segment)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText
              variant={chosen ? 'label' : 'small'}
              color={chosen ? 'accentText' : 'second'}
              centred
            >
              {segments[segment]}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  chosen: { borderWidth: 2, borderColor: colors.accent },
}));
