import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { addDays, clockTimeOf, dayOf } from '@/rules/days';
import type { NewsItem } from '@/types/news';
import type { Day } from '@/types/plan';

export function updatedLabel(fetchedAt: string, today: Day): string {
  const moment = new Date(fetchedAt);
  const day = dayOf(moment) === today ? '' : `, ${format(moment, 'EEE d MMM')}`;
  return `Updated ${clockTimeOf(moment)}${day}`;
}

export function relativeTime(publishedAt: string, now: number): string {
  const ms = Date.parse(publishedAt);
  return now - ms < 60_000 ? 'Just now' : formatDistanceStrict(ms, now, { addSuffix: true });
}

export function sectionsOf(items: NewsItem[], today: Day): { title: string; data: NewsItem[] }[] {
  const titleOf = ({ publishedAt }: NewsItem): string => {
    const day = dayOf(new Date(publishedAt));
    return day >= today ? 'Today' : day === addDays(today, -1) ? 'Yesterday' : 'Earlier';
  };
  return ['Today', 'Yesterday', 'Earlier']
    .map((title) => ({ title, data: items.filter((item) => titleOf(item) === title) }))
    .filter(({ data }) => data.length > 0);
}
