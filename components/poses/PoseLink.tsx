import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { usePose } from '@/hooks/useCatalogue';
import { space } from '@/theme';
import type { Pose } from '@/types/pose';

import { OwnCautionTag } from './OwnCautionTag';
import { PoseImage } from './PoseImage';
import { useSpokenSummary } from './PoseSummary';

interface PoseLinkProps {
  /** How it relates to the pose on screen, such as "Start from". */
  relation: string;
  poseId: string | null | undefined;
}

export function PoseLink({ relation, poseId }: PoseLinkProps): ReactElement | undefined {
  const pose = usePose(poseId);
  return pose && <LinkCard relation={relation} pose={pose} />;
}

function LinkCard({ relation, pose }: { relation: string; pose: Pose }): ReactElement {
  return (
    <Tappable
      role="link"
      label={`${relation}: ${useSpokenSummary(pose)}`}
      onPress={() => router.push(`/pose/${pose.id}`)}
    >
      <Card style={styles.card}>
        <PoseImage pose={pose} size="thumb" />
        <View style={styles.words}>
          <AppText variant="caption" color="second">
            {relation}
          </AppText>
          <AppText variant="strong">{pose.nameEnglish}</AppText>
          <OwnCautionTag pose={pose} />
        </View>
        <Icon name="chevron-forward" color="hint" />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  words: { flex: 1, alignItems: 'flex-start' },
});
