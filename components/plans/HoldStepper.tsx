import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { useTextScale } from '@/components/ui/textScale';
import { holdSeconds } from '@/hooks/usePlanForm';
import { MAX_HOLD_SEC, MIN_HOLD_SEC } from '@/rules/plans/limits';
import { space, TOUCH_TARGET } from '@/theme';

const STEP_SEC = 5;
const INPUT_WIDTH = 54;

interface HoldStepperProps {
  /** The pose's name, for a screen reader. */
  name: string;
  value: string;
  perSide: boolean;
  invalid: boolean;
  onChange: (value: string) => void;
}

export function HoldStepper({
  name,
  value,
  perSide,
  invalid,
  onChange,
}: HoldStepperProps): ReactElement {
  const width = INPUT_WIDTH * useTextScale();
  const seconds = holdSeconds(value) || 0;
  const step = (by: number): void =>
    onChange(String(Math.min(Math.max(seconds + by, MIN_HOLD_SEC), MAX_HOLD_SEC)));

  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="remove-circle-outline"
        label={`Shorter hold for ${name}`}
        color="accentText"
        disabled={seconds <= MIN_HOLD_SEC}
        onPress={() => step(-STEP_SEC)}
      />
      <Input
        label={`Hold for ${name}, in seconds${perSide ? ' per side' : ''}`}
        value={value}
        invalid={invalid}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={onChange}
        style={[styles.input, { width }]}
      />
      <IconButton
        icon="add-circle-outline"
        label={`Longer hold for ${name}`}
        color="accentText"
        disabled={seconds >= MAX_HOLD_SEC}
        onPress={() => step(STEP_SEC)}
      />
      <AppText variant="caption" color="second" style={styles.unit}>
        {perSide ? 'sec per side' : 'seconds'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { columnGap: 0, flexShrink: 1 },
  input: { minHeight: TOUCH_TARGET, paddingHorizontal: space.xs, textAlign: 'center' },
  unit: { flexShrink: 1 },
});
