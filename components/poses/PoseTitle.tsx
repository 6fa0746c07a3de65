import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { BODY_AREA_NAMES, DIFFICULTY_NAMES, FAMILY_NAMES } from '@/rules/poses/labels';
import { space } from '@/theme';
import type { Pose } from '@/types/pose';
import { counted } from '@/utils/plural';

function factsOf(pose: Pose): string[] {
  if (pose.suggestedMinutes !== undefined) {
    return [`Suggested: ${counted(pose.suggestedMinutes, 'minute')}`];
  }
  return [
    `Hold ${pose.defaultHoldSec} s${pose.twoSided ? ' a side' : ''}`,
    FAMILY_NAMES[pose.family],
    ...pose.bodyAreas.map((area) => BODY_AREA_NAMES[area]),
  ];
}

export function PoseTitle({ pose }: { pose: Pose }): ReactElement {
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="title">
        {pose.nameEnglish}
      </AppText>
      <AppText color="second">{pose.nameSanskrit}</AppText>
      <Row wrap gap="xs" style={styles.tags}>
        <Tag text={DIFFICULTY_NAMES[pose.difficulty]} />
        {factsOf(pose).map((fact) => (
          <Tag key={fact} tone="neutral" text={fact} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ tags: { marginTop: space.sm } });
