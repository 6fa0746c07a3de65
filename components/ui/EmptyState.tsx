import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  sentence?: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, sentence, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={56} color="accent" />
      <AppText role="heading" variant="heading" centred>
        {title}
      </AppText>
      {sentence !== undefined && (
        <AppText color="second" centred>
          {sentence}
        </AppText>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, padding: space.xl },
  buttons: { gap: space.sm, marginTop: space.sm, minWidth: 180, maxWidth: '100%' },
});
