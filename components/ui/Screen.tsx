import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/contexts/ThemeContext';
import { CONTENT_WIDTH, space } from '@/theme';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the home bar. */
  footer?: ReactNode;
  /** The tab bar already keeps a tab's content clear of the home bar. */
  inTab?: boolean;
  /** The screen under a modal is still the main one. */
  inModal?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, the keyboard, and a readable width on tablets. */
export function Screen({ header, footer, inTab, inModal, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: inTab || footer ? 0 : bottom,
  };
  return (
    <View role={inModal ? undefined : 'main'} style={[styles.page, insets]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={[styles.column, styles.page]}>
          {header}
          {children}
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
