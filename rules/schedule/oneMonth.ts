import type { Month } from '@/rules/days';

import type { Schedule } from './sessions';

/**
 * The schedule with one month of history, as a plain object. A stored month sits behind a proxy,
 * which is slow to list once for each of its days.
 */
export function oneMonth({ plans, history }: Schedule, month: Month): Schedule {
  return { plans, history: { [month]: { ...history[month] } } };
}
