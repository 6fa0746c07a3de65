import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface PushedHeaderProps {
  title: string;
  /** Where Back leads when the screen was opened from a link and has nothing under it. */
  parent?: Href;
  /** Replaces navigation, for a header inside a modal. */
  onBack?: () => void;
  /** A button at the right. */
  children?: ReactNode;
}

export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export function PushedHeader({ title, parent, onBack, children }: PushedHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <IconButton icon="arrow-back" label="Back" onPress={onBack ?? (() => goBack(parent))} />
      <AppText role="heading" variant="subheading" centred numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.end}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  title: { flex: 1 },
  end: { minWidth: TOUCH_TARGET, flexDirection: 'row' },
});
