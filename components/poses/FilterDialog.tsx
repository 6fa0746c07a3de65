import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConditionList } from '@/components/settings/ConditionList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CheckRow } from '@/components/ui/CheckRow';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { useConditions } from '@/hooks/useConditions';
import { useSetting } from '@/hooks/useSetting';
import { NO_FILTER, type PoseFilter } from '@/rules/poses/filter';
import { BODY_AREA_NAMES, FAMILY_NAMES } from '@/rules/poses/labels';
import { BODY_AREAS, FAMILIES } from '@/types/pose';

const POSE_FAMILIES = FAMILIES.filter((family) => family !== 'hands');

interface FilterDialogProps {
  filter: PoseFilter;
  onChange: (filter: PoseFilter) => void;
  onClose: () => void;
}

export function FilterDialog({ filter, onChange, onClose }: FilterDialogProps): ReactElement {
  const [hidesAvoided, setHidesAvoided] = useSetting('hidePosesToAvoid');
  // Fixed on opening, so that the list does not vanish at the first tick.
  const [asksConditions] = useState(useConditions().length === 0);
  const reset = (): void => {
    onChange(NO_FILTER);
    setHidesAvoided(false);
  };
  return (
    <Dialog
      icon="options-outline"
      title="Filters"
      onClose={onClose}
      buttons={
        <ButtonRow>
          <Button variant="outlined" title="Reset" onPress={reset} />
          <Button title="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <CheckRow
        text="Hide poses to avoid"
        checked={hidesAvoided}
        onPress={() => setHidesAvoided(!hidesAvoided)}
      />
      {hidesAvoided && asksConditions && (
        <Field label="Which of these apply to you?">
          <ConditionList />
        </Field>
      )}
      <Field label="Position">
        <Row wrap style={styles.chips}>
          <ChipChoice
            values={POSE_FAMILIES}
            names={FAMILY_NAMES}
            chosen={filter.family}
            onChange={(family) => onChange({ ...filter, family })}
          />
        </Row>
      </Field>
      <Field label="Body area">
        <Row wrap style={styles.chips}>
          <ChipChoice
            values={BODY_AREAS}
            names={BODY_AREA_NAMES}
            chosen={filter.bodyArea}
            onChange={(bodyArea) => onChange({ ...filter, bodyArea })}
          />
        </Row>
      </Field>
    </Dialog>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
