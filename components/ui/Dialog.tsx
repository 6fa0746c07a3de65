import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useToneStyles } from '@/contexts/ThemeContext';
import { radius, space, tones, type Tone } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Message, type MessageProps } from './Message';

interface DialogProps extends MessageProps {
  icon: IconName;
  tone?: Tone;
  /** The back button, Escape and a press outside all call this. */
  onClose: () => void;
  /** Scrolls with the title when it does not fit. */
  children?: ReactNode;
  /** Stays in view. */
  buttons: ReactNode;
}

/** Shown for as long as it is rendered. */
export function Dialog({
  icon,
  tone = 'accent',
  title,
  sentence,
  onClose,
  children,
  buttons,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[styles.scrim, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Card style={styles.card} onAccessibilityEscape={onClose}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <View style={[styles.disc, useToneStyles()[tone]]}>
              <Icon name={icon} size={28} color={tones[tone].ink} />
            </View>
            <Message title={title} sentence={sentence} />
            {children}
          </ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  card: { width: '100%', maxWidth: 420, maxHeight: '100%', gap: space.lg },
  content: { gap: space.sm, paddingTop: space.xs },
  disc: { alignSelf: 'center', padding: space.md, borderRadius: radius.pill },
  buttons: { gap: space.sm },
}));
