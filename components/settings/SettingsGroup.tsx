import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { space } from '@/theme';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="tag" color="second" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, gap: space.md },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
