import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { IconLine } from '@/components/ui/IconLine';
import { usePlanReminderBlock } from '@/hooks/usePlanReminderBlock';

const NOTES = {
  unsupported: 'Reminders ring only in the phone app.',
  switchedOff: "All reminders are switched off in this app's settings.",
};

interface ReminderNoticeProps {
  onlyProblems?: boolean;
}

/** Says why a reminder would not ring, and shows nothing when it would. */
export function ReminderNotice({ onlyProblems }: ReminderNoticeProps): ReactElement | null {
  const { reason, openSystemSettings, retry } = usePlanReminderBlock();
  if (reason === 'denied') {
    return (
      <Banner
        tone="caution"
        icon="notifications-off-outline"
        text="Notifications are off for this app"
        detail="Your plans still work, but reminders will not ring."
        action={{ label: 'Enable in Settings', onPress: openSystemSettings }}
      />
    );
  }
  if (reason === 'failed') {
    return (
      <Banner
        tone="error"
        text="Some reminders could not be set"
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (reason === null || onlyProblems) return null;
  return <IconLine icon="information-circle-outline" text={NOTES[reason]} />;
}
