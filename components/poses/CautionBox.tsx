import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { themedStyles } from '@/contexts/ThemeContext';
import { useConditions } from '@/hooks/useConditions';
import { CONDITION_NAMES } from '@/rules/conditions';
import { groupCautions } from '@/rules/poses/cautionGroups';
import { radius, space } from '@/theme';
import type { Condition, Pose } from '@/types/pose';

interface CautionBoxProps {
  pose: Pose;
  /** Only the user's own cautions come with their advice; the others are named. */
  compact?: boolean;
  /** Shown after the user's own cautions, when there are any. */
  offer?: ReactNode;
  /** Shown last. */
  children?: ReactNode;
}

const named = (conditions: Condition[]): string =>
  conditions.map((condition) => CONDITION_NAMES[condition]).join(' · ');

export function CautionBox({
  pose,
  compact,
  offer,
  children,
}: CautionBoxProps): ReactElement | null {
  const styles = useStyles();
  const groups = groupCautions(pose, useConditions());
  if (groups.length === 0) return null;
  return (
    <View testID="caution-box" style={[styles.box, compact && styles.compact]}>
      <Row>
        <Icon name="warning" color="caution" />
        <AppText role="heading" aria-level={2} variant="subheading" color="caution">
          Cautions
        </AppText>
      </Row>
      {groups.map(({ title, own, entries }, index) => (
        <View key={title} style={styles.group}>
          <AppText variant="tag" color="caution" style={styles.title}>
            {title}
          </AppText>
          {compact && !own ? (
            <AppText variant="label" color="caution">
              {named(entries.flatMap(({ conditions }) => conditions))}
            </AppText>
          ) : (
            entries.map(({ conditions, advice }) => (
              <View key={advice} accessible>
                <AppText variant={own ? 'strong' : 'label'} color="caution">
                  {named(conditions)}
                </AppText>
                <AppText variant={own ? 'body' : 'small'} color="caution">
                  {advice}
                </AppText>
              </View>
            ))
          )}
          {own && !groups[index + 1]?.own && offer}
        </View>
      ))}
      {children}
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
  compact: { gap: space.sm, padding: space.md },
  group: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.caution },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
}));
