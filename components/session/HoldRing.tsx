import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/contexts/ThemeContext';
import { useElapsed } from '@/hooks/usePlayerClock';
import { formatCountdown } from '@/rules/session/pace';
import type { Stopwatch } from '@/rules/session/player';
import { counted } from '@/utils/plural';

export const RING_SIZE = 188;
const STROKE = 12;
const CENTRE = RING_SIZE / 2;
const RADIUS = CENTRE - STROKE / 2;
const AROUND = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
/** The largest type that fits the ring, by the number of characters. */
const DIGIT_SIZES: Record<number, number> = { 1: 100, 2: 100, 4: 64, 5: 50 };

interface HoldRingProps {
  time: Stopwatch;
  lengthMs: number;
}

export function HoldRing({ time, lengthMs }: HoldRingProps): ReactElement {
  const colors = useColors();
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
      <View style={styles.dial}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE} stroke={colors.line} />
          <Circle
            {...CIRCLE}
            stroke={colors.accentText}
            strokeLinecap="round"
            strokeDasharray={[AROUND, AROUND]}
            strokeDashoffset={AROUND * (1 - leftMs / lengthMs)}
          />
        </Svg>
      </View>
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
  dial: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'], letterSpacing: -2 },
});
