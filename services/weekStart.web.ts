import { WEEKDAYS } from '@/rules/days';
import type { Weekday } from '@/types/plan';

interface WeekInfo {
  firstDay: number;
}
type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo };

/** A browser only knows its language's custom, and some do not know that. Then it is Monday. */
export function readWeekStart(): Weekday {
  try {
    const locale: LocaleWithWeek = new Intl.Locale(navigator.language);
    const first = (locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay;
    return WEEKDAYS.find((weekday) => weekday === first) ?? 1;
  } catch {
    // Some systems report a language tag that Intl refuses.
    return 1;
  }
}
