import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: RowProps): ReactElement {
  return <View style={[styles.row, gaps[gap], wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, size]) => [name, { columnGap: size, rowGap: size }])
  )
);
