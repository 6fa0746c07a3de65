import { existsSync, readFileSync } from 'node:fs';

import fc from 'fast-check';
import * as v from 'valibot';

import { NewsItemsSchema } from '@/rules/storedDataSchemas';
import { rssOf } from '@/tests/fakes/rss';
import { mangled } from '@/tests/support/mangled';

import { parseFeed } from './parseFeed';
import { storiesOf } from './stories';

const storiesIn = (...items) => storiesOf(parseFeed(rssOf(...items), 'yoga'));

test.each([
  ['Yin - a guide', 'Yin - a guide'],
  ['108', '108'],
  ['It&#39;s &lt;b&gt;', "It's <b>"],
])('%s stays text', (title, shown) => {
  expect(storiesIn({ title })[0].title).toBe(shown);
});

test('one story stands for the same headline from several sources', () => {
  const stories = storiesIn(
    { title: 'Hot yoga!' },
    { title: 'Hot Yoga', source: 'B' },
    { title: 'Hot Yoga', source: 'B' }
  );
  expect(stories.map(({ alsoIn }) => alsoIn)).toEqual([['B']]);
});

test('off-topic headlines go, and no keyword is required', () => {
  const titles = [
    'Lenovo Yoga review',
    'Yoga Slim 7 deal',
    'Judge rules on fitness to stand trial',
    'Walk more',
    'Yoga 5 days a week',
  ];
  expect(storiesIn(...titles.map((title) => ({ title }))).map(({ title }) => title)).toEqual(
    titles.slice(3)
  );
});

test('a download cut off anywhere is refused', () => {
  const xml = rssOf({ title: 'One' }, { title: 'Two' });
  fc.assert(
    fc.property(fc.nat(xml.length - 1), (cut) => {
      expect(() => parseFeed(xml.slice(0, cut), 'yoga')).toThrow();
    }),
    { seed: 3 }
  );
});

const read = (name) => readFileSync(`../shared/news/${name}`, 'utf8');

(existsSync('../shared/news') ? describe : describe.skip)('real responses', () => {
  test.each([
    '2026-en-search-bears-ears.xml',
    '2022-en-geo-los-angeles.xml',
    '2022-en-top-july.xml',
    '2020-fr-top-single.xml',
  ])('%s', (name) => {
    const expected = JSON.parse(read('expected.json'))[name];
    const articles = parseFeed(read(name), 'yoga');
    expect(articles).toHaveLength(expected.item_count);
    const { title, source, link } = expected.newest[0];
    expect(storiesOf(articles)[0]).toMatchObject({ title, source, link });
    expect(storiesOf(articles).length).toBeLessThanOrEqual(50);
  });

  test.each(['2022-en-feed-not-available.xml', '2022-en-top-july.atom.xml', 'google-sorry.html'])(
    '%s is refused',
    (name) => {
      const text = read(name);
      expect(() => parseFeed(text, 'yoga')).toThrow();
    }
  );
});

test('a mangled feed gives sound stories or an error of ours', () => {
  const feed = rssOf({ title: 'Stretch &amp; breathe' }, { title: '108' }, { title: 'Rest' });
  const outcomes = new Set();
  const property = fc.property(mangled(feed), (xml) => {
    let stories;
    try {
      stories = storiesOf(parseFeed(xml, 'yoga'));
    } catch (error) {
      outcomes.add('refused');
      return expect(error.name).not.toMatch(/TypeError|RangeError/);
    }
    outcomes.add('read');
    expect(v.parse(NewsItemsSchema, stories)).toEqual(stories);
    for (const { link } of stories) expect(link).toMatch(/^https?:\/\/\S+$/i);
  });
  fc.assert(property, { seed: 5, numRuns: 600 });
  expect(outcomes.size).toBe(2);
});
