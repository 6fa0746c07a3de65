import { momentOf, weekdayOf } from '@/rules/days';
import { formatPoseCount } from '@/rules/plans/poseCount';
import type { Plan } from '@/types/plan';
import type { UserData } from '@/types/userData';

import { reminderId } from './ids';
import { datedSlots, weeklySlots } from './slots';
import type { Reminder, ReminderPermission, Slot } from './types';

/** iOS keeps 64 pending notifications and drops the rest without a word. */
const MAX_PENDING = 60;
export const KEEP_COMING_TEXT = 'Open the app to keep your reminders coming';

function plansWithReminders(data: UserData): Plan[] {
  if (!data.settings.notificationsOn) return [];
  return data.plans.filter((plan) => plan.active && plan.reminderOn);
}

export function wantsReminders(data: UserData): boolean {
  return plansWithReminders(data).length > 0;
}

/** Everything that the system should have pending at this moment. */
export function wantedReminders(
  data: UserData,
  permission: ReminderPermission,
  now: Date
): Reminder[] {
  if (permission !== 'granted') return [];
  const plans = plansWithReminders(data);
  const datedBeside = (plan: Plan, weekly: Slot[]): Slot[] =>
    datedSlots(data, plan, { weekly, now, limit: MAX_PENDING + 1 });

  const weeklyByPlan = plans.map((plan) => weeklySlots(data, plan, now));
  let weekly = weeklyByPlan.flat();
  let dated = plans.flatMap((plan, index) => datedBeside(plan, weeklyByPlan[index]));

  const isCrowded = countPerWeek([...weekly, ...dated]) >= MAX_PENDING;
  const arrange = (slots: Slot[]): Slot[] => soonestFirst(isCrowded ? merged(slots) : slots);
  weekly = arrange(weekly);
  dated = arrange(dated);

  const fewestDated = Math.min(dated.length, nextOfEachPlan(dated).size + 1);
  if (weekly.length + fewestDated > MAX_PENDING) {
    weekly = [];
    dated = arrange(plans.flatMap((plan) => datedBeside(plan, [])));
  }
  return [...weekly, ...fitted(dated, MAX_PENDING - weekly.length)].map(toReminder);
}

/**
 * Keeps each plan's next reminder, then the soonest. The request to open the app rings in place
 * of the first one left out, so that reminders never stop in silence.
 */
function fitted(dated: Slot[], room: number): Slot[] {
  if (dated.length <= room) return dated;
  const kept = nextOfEachPlan(dated);
  const others = dated.filter((slot) => !kept.has(slot));
  const spare = room - kept.size - 1;
  return soonestFirst([...kept, ...others.slice(0, spare), { ...others[spare], sessions: [] }]);
}

function nextOfEachPlan(sorted: Slot[]): Set<Slot> {
  const next = new Map<string, Slot>();
  for (const slot of sorted) {
    for (const { planId } of slot.sessions) if (!next.has(planId)) next.set(planId, slot);
  }
  return new Set(next.values());
}

function countPerWeek(slots: Slot[]): number {
  return new Set(slots.map((slot) => slot.sessions[0].planId + weekdayOf(slot.day))).size;
}

function merged(slots: Slot[]): Slot[] {
  const byMoment = new Map<string, Slot>();
  for (const slot of slots) {
    const earlier = byMoment.get(slot.day + slot.time)?.sessions ?? [];
    byMoment.set(slot.day + slot.time, { ...slot, sessions: [...earlier, ...slot.sessions] });
  }
  return [...byMoment.values()];
}

function soonestFirst(slots: Slot[]): Slot[] {
  const moment = (slot: Slot): string => slot.day + slot.time;
  return [...slots].sort((a, b) => Number(moment(a) > moment(b)) - Number(moment(a) < moment(b)));
}

function toReminder({ day, time, isWeekly, sessions }: Slot): Reminder {
  const planIds = sessions.map((session) => session.planId);
  const names = sessions.map(({ name, itemCount }) => `${name} · ${formatPoseCount(itemCount)}`);
  const text = names.length > 0 ? `Today: ${names.join(', ')}` : KEEP_COMING_TEXT;
  // The system holds a fixed instant, so a new time zone has to replace the reminder.
  const fingerprint = `${momentOf(day, time).getTimezoneOffset()} ${text}`;
  const reminder = { day, time, isWeekly, planIds };
  return { ...reminder, id: reminderId(reminder), fingerprint, text };
}
