import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressRing, RING_SIZE } from '@/components/ui/ProgressRing';
import { useElapsed } from '@/hooks/usePlayerClock';
import { formatCountdown } from '@/rules/session/pace';
import type { Stopwatch } from '@/rules/session/player';
import { counted } from '@/utils/plural';

/** The largest type that fits the ring, by the number of characters. */
const DIGIT_SIZES: Record<number, number> = { 1: 100, 2: 100, 4: 64, 5: 50 };

interface HoldRingProps {
  time: Stopwatch;
  lengthMs: number;
}

export function HoldRing({ time, lengthMs }: HoldRingProps): ReactElement {
  const leftMs = Math.max(0, lengthMs - useElapsed(time));
  const seconds = Math.ceil(leftMs / 1000);
  const digits = formatCountdown(seconds);
  const fontSize = DIGIT_SIZES[digits.length] ?? DIGIT_SIZES[5];
  return (
    <View
      accessible
      role="timer"
      aria-label={`${counted(seconds, 'second')} left`}
      style={styles.ring}
    >
      <ProgressRing share={leftMs / lengthMs} />
      <AppText
        variant="display"
        maxFontSizeMultiplier={1}
        style={[styles.digits, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {digits}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'], letterSpacing: -2 },
});
