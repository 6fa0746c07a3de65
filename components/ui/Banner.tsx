import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToneStyles } from '@/contexts/ThemeContext';
import { radius, space, tones, TOUCH_TARGET, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  error: 'alert-circle-outline',
  caution: 'warning-outline',
};

interface BannerProps {
  text: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  text,
  detail,
  tone = 'accent',
  icon = ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { ink } = tones[tone];
  return (
    <Row
      wrap
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, useToneStyles()[tone]]}
    >
      <Icon name={icon} size={20} color={ink} />
      <View style={[styles.words, detail !== undefined && styles.wide]}>
        <AppText variant="label" color={ink}>
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" color={ink}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Tappable {...action} style={styles.action}>
          <AppText variant="label" color={ink} style={styles.actionText}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    rowGap: 0,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: space.sm },
  // Sends the action to a line of its own.
  wide: { flexBasis: '80%' },
  action: {
    maxWidth: '100%',
    justifyContent: 'center',
    alignItems: 'flex-end',
    marginLeft: 'auto',
  },
  actionText: { textDecorationLine: 'underline' },
});
