import * as v from 'valibot';

import { parseFeed } from '@/rules/news/parseFeed';
import { storiesOf } from '@/rules/news/stories';
import { NewsItemsSchema } from '@/rules/storedDataSchemas';
import { readCache, removeCache, writeCache } from '@/services/storage/cache';
import { TOPICS, type NewsCache, type Topic } from '@/types/news';

import { BusyError, download, feedAddress } from './download';

const HOUR_MS = 3_600_000;
const FIRST_BACK_OFF_MS = 60_000;
const BACK_OFF = 'news/back-off';

const FeedSchema = v.object({
  topic: v.picklist(TOPICS),
  items: NewsItemsSchema,
  fetchedAt: v.pipe(v.string(), v.isoTimestamp()),
});
const BackOffSchema = v.object({ since: v.number(), waitMs: v.number() });

/** A time in the future means that the clock has moved, and counts as long ago. */
const isWithin = (since: number, ms: number): boolean =>
  Date.now() >= since && Date.now() - since < ms;

export const readFeed = (topic: Topic): Promise<NewsCache | null> =>
  readCache(`news/${topic}`, FeedSchema);

/** Whether to fetch unasked: the feed is over an hour old, and the service has not asked us to wait. */
export async function isDue(feed: NewsCache | null): Promise<boolean> {
  if (feed && isWithin(Date.parse(feed.fetchedAt), HOUR_MS)) return false;
  const backOff = await readCache(BACK_OFF, BackOffSchema);
  return !backOff || !isWithin(backOff.since, backOff.waitMs);
}

/** Fetches and stores a feed. If it rejects, the stored feed is as it was. */
export async function fetchFeed(topic: Topic): Promise<NewsCache> {
  try {
    const items = storiesOf(parseFeed(await download(feedAddress(topic)), topic));
    if (items.length === 0) throw new Error('The feed has no story on its topic');
    const feed = { topic, items, fetchedAt: new Date().toISOString() };
    await Promise.all([writeCache(`news/${topic}`, feed), removeCache(BACK_OFF)]);
    return feed;
  } catch (error) {
    if (error instanceof BusyError) {
      const doubled = 2 * ((await readCache(BACK_OFF, BackOffSchema))?.waitMs ?? 0);
      const waitMs = Math.min(
        Math.max(FIRST_BACK_OFF_MS, doubled, error.retryAfterMs),
        6 * HOUR_MS
      );
      await writeCache(BACK_OFF, { since: Date.now(), waitMs });
    }
    throw error;
  }
}

export async function refreshDueFeeds(): Promise<void> {
  for (const topic of TOPICS) if (await isDue(await readFeed(topic))) await fetchFeed(topic);
}
