import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { TimeField } from '@/components/ui/TimeField';
import type { Anchors } from '@/hooks/usePlanAnchors';
import type { PlanFields } from '@/hooks/usePlanForm';
import { addDays, isDay } from '@/rules/days';
import type { PlanErrors } from '@/rules/plans/validate';

import { OptionalPart } from './OptionalPart';
import { ReminderNotice } from './ReminderNotice';
import { WeekdayPicker } from './WeekdayPicker';

/** From the top of the form down. */
export const FIELD_ORDER = ['name', 'weekdays', 'reminderTime', 'startDate', 'endDate'] as const;

const SUGGESTED_DAYS = 28;

interface PlanFieldsetProps {
  fields: PlanFields;
  errors: PlanErrors;
  anchors: Anchors;
  onChange: (changes: Partial<PlanFields>) => void;
}

/** Everything about a plan but its poses. */
export function PlanFieldset({
  fields,
  errors,
  anchors,
  onChange,
}: PlanFieldsetProps): ReactElement {
  const { name, weekdays, reminderTime, reminderOn, startDate, endDate } = fields;
  const suggestedEnd = isDay(startDate) ? addDays(startDate, SUGGESTED_DAYS - 1) : '';
  const anchored = (field: (typeof FIELD_ORDER)[number], control: ReactNode): ReactElement => (
    <View ref={anchors.at(field)} collapsable={false}>
      {control}
    </View>
  );

  return (
    <>
      {anchored(
        'name',
        <Field label="Name" error={errors.name}>
          <Input
            label="Name"
            placeholder="e.g. Morning stretch"
            value={name}
            invalid={errors.name !== undefined}
            returnKeyType="done"
            onChangeText={(text) => onChange({ name: text })}
          />
        </Field>
      )}
      {anchored(
        'weekdays',
        <WeekdayPicker
          value={weekdays}
          error={errors.weekdays}
          onChange={(days) => onChange({ weekdays: days })}
        />
      )}
      <ButtonRow>
        {anchored(
          'reminderTime',
          <TimeField
            label="Time"
            value={reminderTime}
            error={errors.reminderTime}
            onChange={(time) => onChange({ reminderTime: time })}
          />
        )}
        {anchored(
          'startDate',
          <DateField
            label="Start date"
            value={startDate}
            error={errors.startDate}
            onChange={(day) => onChange({ startDate: day })}
          />
        )}
      </ButtonRow>
      <View>
        <OptionalPart
          label="Stop on a date"
          on={endDate !== null}
          onChange={(on) => onChange({ endDate: on ? suggestedEnd : null })}
        >
          {anchored(
            'endDate',
            <DateField
              label="End date"
              value={endDate ?? ''}
              error={errors.endDate}
              onChange={(day) => onChange({ endDate: day })}
            />
          )}
        </OptionalPart>
        <OptionalPart
          label="Reminder"
          on={reminderOn}
          onChange={(on) => onChange({ reminderOn: on })}
        >
          <ReminderNotice />
        </OptionalPart>
      </View>
    </>
  );
}
