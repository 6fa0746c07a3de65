import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { space } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Row';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Buttons at the right of the title. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Row wrap gap="xs">
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        {children}
      </Row>
      <AppText color="second" maxFontSizeMultiplier={1.3}>
        {subtitle}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    marginHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  title: { flexGrow: 1 },
}));
