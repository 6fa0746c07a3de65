import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as v from 'valibot';

import type { NewsItem, Topic } from '@/types/news';
import { checksum } from '@/utils/checksum';
import { isWebAddress } from '@/utils/webAddress';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const RFC_822 = /(\d{1,2}) (\w{3}) (\d{4}) (\d\d:\d\d(?::\d\d)?) (?:GMT|UTC?|Z|([+-]\d\d)(\d\d))$/;

const ChannelSchema = v.object({
  rss: v.object({ channel: v.object({ item: v.array(v.unknown()) }) }),
});
const ItemSchema = v.object({
  title: v.pipe(v.string(), v.nonEmpty()),
  link: v.pipe(v.string(), v.check(isWebAddress)),
  pubDate: v.string(),
  source: v.optional(v.string(), ''),
});

/** By way of ISO 8601, the one form that every engine reads alike. */
function instantOf(text: string): string | undefined {
  const [, day = '', month = '', year, time, hours = '+00', minutes = '00'] =
    RFC_822.exec(text) ?? [];
  const monthNumber = String(MONTHS.indexOf(month.toLowerCase()) + 1).padStart(2, '0');
  const ms = Date.parse(
    `${year}-${monthNumber}-${day.padStart(2, '0')}T${time}${hours}:${minutes}`
  );
  return Number.isNaN(ms) ? undefined : new Date(ms).toISOString();
}

function articleOf(raw: unknown, topic: Topic): NewsItem | [] {
  const item = v.safeParse(ItemSchema, raw);
  const publishedAt = item.success && instantOf(item.output.pubDate);
  if (!item.success || !publishedAt) return [];
  const { title, link, source } = item.output;
  const suffix = ` - ${source}`;
  const headline = title.endsWith(suffix) ? title.slice(0, -suffix.length) : title;
  return { id: checksum(link), topic, title: headline, link, source, publishedAt, alsoIn: [] };
}

/** The articles of a whole RSS channel. Throws for anything else, and for a channel with none. */
export function parseFeed(xml: string, topic: Topic): NewsItem[] {
  // The parser by itself accepts a download that was cut off.
  if (XMLValidator.validate(xml) !== true) throw new Error('The feed is not well-formed XML');
  const parser = new XMLParser({
    parseTagValue: false,
    htmlEntities: true,
    isArray: (name) => name === 'item',
  });
  const { item } = v.parse(ChannelSchema, parser.parse(xml)).rss.channel;
  const articles = item
    .flatMap((raw) => articleOf(raw, topic))
    .filter(({ title }) => title !== 'This feed is not available.');
  if (articles.length === 0) throw new Error('The feed has no article');
  return articles;
}
