import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius } from '@/theme';
import type { DayMark } from '@/types/session';

const SIZE = 9;

interface DayDotProps {
  mark: DayMark | undefined;
  testID?: string;
}

export function DayDot({ mark, testID }: DayDotProps): ReactElement {
  const styles = useStyles();
  return <View testID={testID} style={[styles.dot, mark && styles[mark]]} />;
}

const useStyles = themedStyles((colors) => ({
  dot: { width: SIZE, height: SIZE, borderRadius: radius.pill },
  done: { backgroundColor: colors.success },
  pending: { borderWidth: 2, borderColor: colors.accentText },
  missed: { borderWidth: 1, borderColor: colors.hint },
  skipped: { height: 3, marginVertical: 3, backgroundColor: colors.hint },
}));
