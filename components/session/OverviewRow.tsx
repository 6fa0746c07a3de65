import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OwnCautionTag } from '@/components/poses/OwnCautionTag';
import { PoseImage } from '@/components/poses/PoseImage';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { usePose } from '@/hooks/useCatalogue';
import { useConditions } from '@/hooks/useConditions';
import { OWN_CAUTION_NAMES } from '@/rules/poses/labels';
import { ownCautionLevel } from '@/rules/poses/ownCautions';
import { describeHold } from '@/rules/session/pace';
import type { SessionItem } from '@/rules/session/script';
import { space } from '@/theme';

export function OverviewRow({ item }: { item: SessionItem }): ReactElement {
  const pose = usePose(item.poseId);
  const conditions = useConditions();
  if (!pose) {
    return <Banner tone="neutral" text="A pose is no longer in the catalogue, and is left out." />;
  }
  const level = ownCautionLevel(pose, conditions);
  const hold =
    level === 'avoid' ? 'Left out unless you choose it' : describeHold(item.holdSec, pose.twoSided);
  return (
    <Tappable
      label={[pose.nameEnglish, hold, level && OWN_CAUTION_NAMES[level]].filter(Boolean).join(', ')}
      onPress={() => router.push(`/pose/${pose.id}`)}
      style={styles.row}
    >
      <PoseImage pose={pose} size="thumb" />
      <View style={styles.words}>
        <AppText variant="subheading">{pose.nameEnglish}</AppText>
        <AppText variant="small" color="second">
          {hold}
        </AppText>
        <OwnCautionTag pose={pose} />
      </View>
      <Icon name="chevron-forward" color="hint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
