import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius } from '@/theme';
import type { DayMark } from '@/types/session';

const SIZE = 9;

export function DayDot({ mark }: { mark: DayMark | undefined }): ReactElement {
  const styles = useStyles();
  return <View testID={mark && `dot-${mark}`} style={[styles.dot, mark && styles[mark]]} />;
}

const useStyles = themedStyles((colors) => ({
  dot: { width: SIZE, height: SIZE, borderRadius: radius.pill },
  done: { backgroundColor: colors.success },
  pending: { borderWidth: 2, borderColor: colors.accentText },
  missed: { borderWidth: 1, borderColor: colors.hint },
  skipped: { height: 3, marginVertical: 3, backgroundColor: colors.hint },
}));
