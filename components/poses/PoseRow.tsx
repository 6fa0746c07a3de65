import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { useFavourite } from '@/hooks/useFavourite';
import { space } from '@/theme';
import type { Pose } from '@/types/pose';

import { PoseSummary, useSpokenSummary } from './PoseSummary';

interface PoseRowProps {
  pose: Pose;
  style: ViewStyle;
}

export const PoseRow = memo(function PoseRow({ pose, style }: PoseRowProps): ReactElement {
  const { isFavourite, toggle } = useFavourite(pose.id);
  return (
    <Card testID="pose-row" style={[styles.card, style]}>
      <Tappable
        label={useSpokenSummary(pose)}
        onPress={() => router.navigate(`/pose/${pose.id}`)}
        style={styles.open}
      >
        <PoseSummary pose={pose} />
      </Tappable>
      <IconButton
        role="checkbox"
        label={`Favourite ${pose.nameEnglish}`}
        aria-checked={isFavourite}
        icon={isFavourite ? 'star' : 'star-outline'}
        color={isFavourite ? 'star' : 'hint'}
        onPress={toggle}
      />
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
