import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { columnGap: space[gap], rowGap: space[gap] },
        wrap && styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
