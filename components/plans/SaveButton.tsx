import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { goBack } from '@/components/ui/PushedHeader';
import { useToast, type ToastMessage } from '@/contexts/ToastContext';
import { usePlanLeaveGuard } from '@/hooks/usePlanLeaveGuard';
import { usePlanSave } from '@/hooks/usePlanSave';
import type { PlanDraft } from '@/types/plan';

const leave = (): void => goBack('/plans');

interface SaveButtonProps {
  planId: string | undefined;
  draft: PlanDraft;
  isChanged: boolean;
  /** Says whether the draft may be saved, and shows what is wrong if not. */
  check: () => boolean;
  receipt: ToastMessage;
}

/** Also asks before leaving unsaved: the guard renders on navigation, and here spares the form. */
export function SaveButton({
  planId,
  draft,
  isChanged,
  check,
  receipt,
}: SaveButtonProps): ReactElement {
  const { save, isSaved } = usePlanSave(planId);
  const leaveQuestion = usePlanLeaveGuard(isChanged, isSaved, leave);
  const showToast = useToast();
  const submit = async (): Promise<void> => {
    Keyboard.dismiss();
    if (check() && (await save(draft))) showToast(receipt);
  };

  return (
    <>
      <Button title="Save" onPress={submit} />
      {leaveQuestion && (
        <ConfirmDialog
          destructive
          icon="create-outline"
          title="Discard changes?"
          sentence="Your changes to this plan are not saved."
          confirmTitle="Discard"
          cancelTitle="Keep editing"
          onConfirm={leaveQuestion.leave}
          onCancel={leaveQuestion.stay}
        />
      )}
    </>
  );
}
