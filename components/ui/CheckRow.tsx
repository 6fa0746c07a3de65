import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface CheckRowProps {
  text: string;
  checked: boolean;
  onPress: () => void;
}

export function CheckRow({ text, checked, onPress }: CheckRowProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      label={text}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={26}
        color={checked ? 'accentText' : 'hint'}
      />
      <AppText style={styles.text}>{text}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
