import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Message, type MessageProps } from './Message';

interface EmptyStateProps extends MessageProps {
  icon: IconName;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, sentence, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={56} color="accent" />
      <Message title={title} sentence={sentence} />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, padding: space.xl },
  buttons: { gap: space.sm, marginTop: space.sm, minWidth: 180, maxWidth: '100%' },
});
