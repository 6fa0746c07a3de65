import type { ReactElement } from 'react';

import { WeekdayPicker } from '@/components/plans/WeekdayPicker';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TimeField } from '@/components/ui/TimeField';
import { useRoutineSchedule } from '@/hooks/useRoutineSchedule';
import { formatShortDay } from '@/rules/schedule/labels';
import type { RoutineItem, Template } from '@/types/routine';

interface ScheduleDialogProps {
  template: Template;
  items: RoutineItem[];
  onClose: () => void;
}

export function ScheduleDialog({ template, items, onClose }: ScheduleDialogProps): ReactElement {
  const { draft, errors, choose, confirm } = useRoutineSchedule(template, items, onClose);
  const until = draft.endDate && !errors.weekdays ? ` until ${formatShortDay(draft.endDate)}` : '';
  return (
    <Dialog
      icon="calendar-outline"
      title={template.name}
      sentence={`From today${until}, with a reminder. You can change it later in Plans.`}
      onClose={onClose}
      buttons={
        <ButtonRow>
          <Button title="Cancel" variant="outlined" onPress={onClose} />
          <Button title="Add plan" onPress={confirm} />
        </ButtonRow>
      }
    >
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
    </Dialog>
  );
}
