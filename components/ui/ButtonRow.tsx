import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { useTextScale } from './textScale';

const NARROWEST_BUTTON = 110;

/** Equal buttons side by side, which stack when the text is too large for that. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const textScale = useTextScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.cell, { flexBasis: NARROWEST_BUTTON * textScale }]}>{child}</View>
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, alignSelf: 'stretch' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
