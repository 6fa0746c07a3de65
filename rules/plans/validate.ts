import { isClockTime, isDay, weekdayOnOrAfter, WEEKDAYS } from '@/rules/days';
import type { PlanDraft } from '@/types/plan';

import { MAX_HOLD_SEC, MAX_ITEMS, MAX_NAME_LENGTH, MIN_HOLD_SEC } from './limits';

/** A message for each field that is wrong. A valid draft has no keys. */
export type PlanErrors = Partial<Record<Exclude<keyof PlanDraft, 'reminderOn'>, string>>;

type Message = string | undefined;

/** Counts code points, so an emoji is not two characters. A long name is refused, never cut. */
export function nameLength(name: string): number {
  return Array.from(name.trim()).length;
}

export function holdError(holdSec: number): Message {
  if (Number.isInteger(holdSec) && holdSec >= MIN_HOLD_SEC && holdSec <= MAX_HOLD_SEC) return;
  return `Hold for ${MIN_HOLD_SEC} to ${MAX_HOLD_SEC} whole seconds`;
}

function nameError({ name }: PlanDraft): Message {
  if (nameLength(name) === 0) return 'Give the plan a name';
  if (nameLength(name) > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer`;
}

function weekdaysError({ weekdays }: PlanDraft): Message {
  if (weekdays.length === 0) return 'Pick at least one day';
  if (!weekdays.every((weekday) => WEEKDAYS.includes(weekday))) return 'Pick days of the week';
}

function endDateError(draft: PlanDraft): Message {
  const { startDate, endDate, weekdays } = draft;
  if (endDate === null) return;
  if (!isDay(endDate)) return 'Pick a valid end date';
  if (!isDay(startDate)) return;
  if (endDate < startDate) return 'The end date must be on or after the start date';
  if (weekdaysError(draft)) return;
  if (weekdays.every((weekday) => weekdayOnOrAfter(startDate, weekday) > endDate)) {
    return 'None of the chosen days falls between the start and end dates';
  }
}

function itemsError({ items }: PlanDraft): Message {
  if (items.length === 0) return 'Add at least one pose';
  if (items.length > MAX_ITEMS) return `A plan holds at most ${MAX_ITEMS} poses`;
  return items.map((item) => holdError(item.holdSec)).find(Boolean);
}

export function validatePlan(draft: PlanDraft): PlanErrors {
  const messages: PlanErrors = {
    name: nameError(draft),
    startDate: isDay(draft.startDate) ? undefined : 'Pick a valid start date',
    endDate: endDateError(draft),
    weekdays: weekdaysError(draft),
    reminderTime: isClockTime(draft.reminderTime) ? undefined : 'Pick a valid time',
    items: itemsError(draft),
  };
  return Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
}
