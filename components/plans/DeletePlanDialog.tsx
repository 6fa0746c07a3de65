import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCompletedCount, usePlanActions } from '@/hooks/usePlans';
import type { Plan } from '@/types/plan';

interface DeletePlanDialogProps {
  plan: Plan;
  onClose: () => void;
}

function describeLoss(completed: number): string {
  if (completed === 0) return 'It has no completed sessions.';
  if (completed === 1) return '1 completed session goes with it.';
  return `${completed} completed sessions go with it.`;
}

export function DeletePlanDialog({ plan, onClose }: DeletePlanDialogProps): ReactElement {
  const completed = useCompletedCount(plan.id);
  const { remove, setActive } = usePlanActions();
  const pause = (): void => {
    onClose();
    setActive(plan, false);
  };
  return (
    <ConfirmDialog
      destructive
      icon="trash-outline"
      title={`Delete ${plan.name}?`}
      sentence={`This removes the plan from your calendar and stops its reminders. ${describeLoss(completed)}`}
      confirmTitle="Delete"
      alternative={plan.active ? { title: 'Pause instead', onPress: pause } : undefined}
      onConfirm={() => {
        onClose();
        remove(plan);
      }}
      onCancel={onClose}
    />
  );
}
