import type { ReactElement } from 'react';

import { WeekdayPicker } from '@/components/plans/WeekdayPicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FullScreen } from '@/components/ui/FullScreen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TimeField } from '@/components/ui/TimeField';
import { useRoutineSchedule } from '@/hooks/useRoutineSchedule';
import { formatShortDay } from '@/rules/schedule/labels';
import type { RoutineItem, Template } from '@/types/routine';

interface ScheduleSheetProps {
  template: Template;
  items: RoutineItem[];
  onClose: () => void;
}

export function ScheduleSheet({ template, items, onClose }: ScheduleSheetProps): ReactElement {
  const { draft, errors, choose, confirm } = useRoutineSchedule(template, items, onClose);
  const until = draft.endDate && !errors.weekdays ? ` until ${formatShortDay(draft.endDate)}` : '';
  return (
    <FullScreen
      title="Schedule"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button title="Cancel" variant="outlined" onPress={onClose} />
          <Button title="Add plan" onPress={confirm} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <AppText role="heading" variant="title">
          {template.name}
        </AppText>
        <AppText color="second">{`From today${until}, with a reminder. You can change it later in Plans.`}</AppText>
        <WeekdayPicker
          value={draft.weekdays}
          error={errors.weekdays}
          onChange={(weekdays) => choose({ weekdays })}
        />
        <TimeField
          label="Time"
          value={draft.reminderTime}
          error={errors.reminderTime}
          onChange={(reminderTime) => choose({ reminderTime })}
        />
      </ScrollBody>
    </FullScreen>
  );
}
