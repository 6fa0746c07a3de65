import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { useFavourite } from '@/hooks/useFavourite';
import { space } from '@/theme';
import type { Pose } from '@/types/pose';

import { PoseSummary, useSpokenSummary } from './PoseSummary';

const Star = memo(function Star({ pose }: { pose: Pose }): ReactElement {
  const { isFavourite, toggle } = useFavourite(pose.id);
  return (
    <IconButton
      role="checkbox"
      label={`Favourite ${pose.nameEnglish}`}
      aria-checked={isFavourite}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'star' : 'hint'}
      onPress={toggle}
    />
  );
});

interface PoseRowProps {
  pose: Pose;
  style: ViewStyle;
}

export const PoseRow = memo(function PoseRow({ pose, style }: PoseRowProps): ReactElement {
  return (
    <Card testID="pose-row" style={[styles.card, style]}>
      <Tappable
        label={useSpokenSummary(pose)}
        onPress={() => router.navigate(`/pose/${pose.id}`)}
        style={styles.open}
      >
        <PoseSummary pose={pose} />
      </Tappable>
      {/* Like the picture, it follows the words when the row is refilled. */}
      <Star pose={useDeferredValue(pose)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingLeft: space.sm,
  },
});
