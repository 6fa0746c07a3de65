import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { space } from '@/theme';

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, in the gutter that headers use. */
export function ScrollBody(props: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bodyStyles.content}
      {...props}
    />
  );
}

export const bodyStyles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg },
  list: { gap: space.md, padding: space.lg },
});
