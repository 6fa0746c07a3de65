import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { space } from '@/theme';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={useStyles().section}>
      <AppText role="heading" aria-level={2} variant="subheading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: space.md, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
