import { weekdayOf } from '@/rules/days';
import type { Day, Plan, ScheduleVersion } from '@/types/plan';

/** The plan as it stood on a day; nothing before the plan existed. */
export function versionOn(plan: Plan, day: Day): ScheduleVersion | undefined {
  let low = 0;
  let high = plan.versions.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (plan.versions[middle].from <= day) low = middle + 1;
    else high = middle;
  }
  return plan.versions[low - 1];
}

export function runsOn(version: ScheduleVersion, day: Day): boolean {
  return (
    version.active &&
    day >= version.startDate &&
    (version.endDate === null || day <= version.endDate) &&
    version.weekdays.includes(weekdayOf(day))
  );
}

function isSameSchedule(a: ScheduleVersion, b: ScheduleVersion): boolean {
  const fields = Object.keys(b) as (keyof ScheduleVersion)[];
  return fields.every((field) => field === 'from' || String(a[field]) === String(b[field]));
}

/** Makes the plan's current fields apply from today, and leaves earlier days as they were. */
export function applyFromToday(plan: Plan, today: Day): Plan {
  const { active, name, startDate, endDate, weekdays, reminderTime, items } = plan;
  const current: ScheduleVersion = {
    from: today,
    active,
    name,
    startDate,
    endDate,
    weekdays,
    reminderTime,
    itemCount: items.length,
  };
  // After a flight west a version can be dated tomorrow; the newer choice replaces it too.
  const past = plan.versions.filter((version) => version.from < today);
  const isUnchanged = past.length > 0 && isSameSchedule(past[past.length - 1], current);
  return { ...plan, versions: isUnchanged ? past : [...past, current] };
}
