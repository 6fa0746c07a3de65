import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { PoseSummary, useSpokenSummary } from '@/components/poses/PoseSummary';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';
import type { Pose } from '@/types/pose';

interface PoseChoiceProps {
  pose: Pose;
  /** Its place among the chosen poses, from 1; 0 when it is not chosen. */
  position: number;
  disabled: boolean;
  onToggle: (pose: Pose) => void;
  style: ViewStyle;
}

export function PoseChoice({
  pose,
  position,
  disabled,
  onToggle,
  style,
}: PoseChoiceProps): ReactElement {
  const styles = useStyles();
  const chosen = position > 0;
  return (
    <Tappable
      role="checkbox"
      label={useSpokenSummary(pose)}
      aria-checked={chosen}
      disabled={disabled}
      style={style}
      onPress={() => onToggle(pose)}
    >
      <Card outline={chosen ? 'accent' : 'line'} style={styles.card}>
        <PoseSummary pose={pose} />
        <View style={[styles.mark, chosen && styles.chosen]}>
          {chosen && (
            <AppText variant="label" color="onFill">
              {position}
            </AppText>
          )}
        </View>
      </Card>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    flex: 1,
    paddingVertical: 0,
    paddingHorizontal: space.sm,
  },
  mark: {
    minWidth: 28,
    minHeight: 28,
    marginHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.hint,
  },
  chosen: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
