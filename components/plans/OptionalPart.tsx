import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { space } from '@/theme';

interface OptionalPartProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  /** Shown under the switch while it is on. */
  children: ReactNode;
}

export function OptionalPart({ label, on, onChange, children }: OptionalPartProps): ReactElement {
  return (
    <View style={on && styles.open}>
      <Row>
        <AppText style={styles.label}>{label}</AppText>
        <Toggle label={label} value={on} onChange={onChange} />
      </Row>
      {on && children}
    </View>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, open: { paddingBottom: space.xs } });
