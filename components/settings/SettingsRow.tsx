import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { useTextScale } from '@/components/ui/textScale';
import { TOUCH_TARGET } from '@/theme';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  description: string;
  /** Makes the whole row a button. */
  onPress?: () => void;
  /** The control at the right. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  description,
  onPress,
  children,
}: SettingsRowProps): ReactElement {
  const textScale = useTextScale();
  const row = (
    <Row gap="md" wrap={!onPress && textScale > 1} style={styles.row}>
      <Icon name={icon} color="accentText" />
      <View style={[styles.words, { flexBasis: 100 * textScale }]}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption" color="second">
          {description}
        </AppText>
      </View>
      {onPress ? <Icon name="chevron-forward" color="hint" /> : children}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Tappable label={`${label}, ${description}`} onPress={onPress}>
      {row}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  words: { flexGrow: 1, flexShrink: 1 },
});
