import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface IconLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A small detail row: an icon and its text. */
export const IconLine = memo(function IconLine({
  icon,
  text,
  color = 'second',
}: IconLineProps): ReactElement {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="small" color={color} style={styles.shrink}>
        {text}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
