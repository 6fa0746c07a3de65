import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { DIFFICULTY_NAMES } from '@/rules/poses/labels';
import { space } from '@/theme';
import type { Pose } from '@/types/pose';

import { PoseImage } from './PoseImage';

export function PoseSummary({ pose }: { pose: Pose }): ReactElement {
  return (
    <Row gap="md" style={styles.grow}>
      <PoseImage pose={pose} size="thumb" />
      <View style={styles.grow}>
        <AppText variant="subheading">{pose.nameEnglish}</AppText>
        <AppText variant="caption" color="second">
          {pose.nameSanskrit}
        </AppText>
        <Row wrap gap="xs" style={styles.tags}>
          <Tag text={DIFFICULTY_NAMES[pose.difficulty]} />
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, tags: { marginTop: space.xs } });
