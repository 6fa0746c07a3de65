import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { themedStyles } from '@/contexts/ThemeContext';
import { CONDITION_NAMES } from '@/rules/conditions';
import { radius, space } from '@/theme';
import type { Pose } from '@/types/pose';

export function CautionBox({ pose }: { pose: Pose }): ReactElement | null {
  const styles = useStyles();
  if (pose.cautions.length === 0) return null;
  return (
    <View testID="caution-box" style={styles.box}>
      <Row>
        <Icon name="warning" color="caution" />
        <AppText role="heading" aria-level={2} variant="subheading" color="caution">
          Cautions
        </AppText>
      </Row>
      {pose.cautions.map(({ condition, advice }) => (
        <View key={condition}>
          <AppText variant="strong" color="caution">
            {CONDITION_NAMES[condition]}
          </AppText>
          <AppText variant="small" color="caution">
            {advice}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.cautionGround,
  },
}));
