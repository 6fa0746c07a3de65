import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { distanceM } from '@/rules/places/distance';
import { createPlaceSource } from '@/rules/places/search';
import { mangled } from '@/tests/support/mangled';

import { importFile, mergeStudios } from './importStudios';
import { packDataset } from './pack';

const folder = mkdtempSync(path.join(tmpdir(), 'studios-'));
function fileOf(text) {
  writeFileSync(path.join(folder, 'input'), text);
  return path.join(folder, 'input');
}
const run = (script, ...args) =>
  spawnSync(process.execPath, [require.resolve('tsx/cli'), script, ...args], {
    encoding: 'utf8',
    env: { ...process.env, STUDIOS_DIR: folder, GOOGLE_MAPS_IOS_KEY: '' },
  });

const CSV =
  'name,latitude,longitude,contact:phone,website\nCalm Yoga,52.5,13.4,+49 30 555 0100,example.com\n';
const tags = {
  name: 'Calm Yoga',
  phone: '+49 30 555 0100;+49 1',
  'contact:website': 'https://example.com',
};
const feature = JSON.stringify({
  properties: tags,
  geometry: {
    coordinates: [
      [
        [13.3, 52.4],
        [13.5, 52.6],
      ],
    ],
  },
});

test.each([
  ['plain', CSV],
  ['semicolons and decimal commas', CSV.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2')],
  [
    'a mark, a title, capitals and empty rows',
    `\ufeffStudios,,,,\r\n${CSV.replace('name,lat', 'NAME,Lat').replaceAll('\n', '\r\n,,,,\r\n\r\n')}`,
  ],
  ['wide digits and a padded name', CSV.replace('52.5', '５２.５').replace('Yoga', 'Yoga\0')],
  ['a feature a line', `${feature}\n${feature}\n`],
  ['an Overpass way', JSON.stringify({ elements: [{ center: { lat: 52.5, lon: 13.4 }, tags }] })],
])('%s gives the same studio', (_, text) => {
  expect(mergeStudios(importFile(fileOf(text)).studios)).toEqual([
    {
      name: 'Calm Yoga',
      kinds: ['yoga'],
      lat: 52.5,
      lng: 13.4,
      address: '',
      phone: '+49 30 555 0100',
      website: 'https://example.com',
      rating: null,
    },
  ]);
});

test('a typographic minus is a minus', () => {
  expect(importFile(fileOf(CSV.replace('52.5', '\u221252.5'))).studios[0].lat).toBe(-52.5);
});

test('a script address is not a website', () => {
  expect(
    importFile(fileOf(CSV.replace('example.com', 'javascript:alert(1)'))).studios[0].website
  ).toBeNull();
});

test('a bad file names the cause and leaves the dataset, which the release check follows', () => {
  expect(run('scripts/releaseCheck.ts').stdout).toMatch(/studios:import/);
  expect(run('scripts/studios/import.ts', fileOf(CSV)).status).toBe(0);
  const before = readFileSync(path.join(folder, 'imported.json'), 'utf8');
  expect(run('scripts/studios/import.ts', fileOf('a,b\n1,2'))).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/latitude/),
  });
  expect(readFileSync(path.join(folder, 'imported.json'), 'utf8')).toBe(before);
  const { status, stdout } = run('scripts/releaseCheck.ts');
  expect([status, /IOS_KEY/.test(stdout), /studios:import/.test(stdout)]).toEqual([1, true, false]);
});

test('the index finds what a plain scan finds, also across the 180th meridian', async () => {
  const point = fc.record({
    lat: fc.noBias(fc.integer({ min: -3000, max: 3000 })).map((n) => n / 1e4),
    lng: fc
      .noBias(fc.integer({ min: -3000, max: 3000 }))
      .map((n) => Math.sign(n || 1) * 180 - n / 1e4),
  });
  const studios = fc.sample(point, { seed: 5, numRuns: 1500 }).map((at, index) => ({
    ...at,
    name: `S${index}`,
    kinds: [['yoga'], ['fitness'], ['yoga', 'fitness']][index % 3],
  }));
  const dataset = packDataset(studios, {});
  const source = createPlaceSource(async () => dataset);
  await fc.assert(
    fc.asyncProperty(point, fc.constantFrom(1000, 8000, Infinity), async (from, radius) => {
      const scanned = studios
        .filter(({ kinds }) => kinds.includes('yoga'))
        .map((studio) => distanceM(from, studio))
        .filter((metres) => metres <= radius)
        .sort((a, b) => a - b)
        .slice(0, 20);
      const found = await source.search(from.lat, from.lng, radius, 'yoga');
      expect(found.map((place) => place.distanceM)).toEqual(scanned);
      const both = await source.search(from.lat, from.lng, radius, 'both');
      expect(new Set(both.map(({ name }) => name)).size).toBe(both.length);
      if (both[0]) expect((await source.find(both[0].placeId)).name).toBe(both[0].name);
    }),
    { seed: 6, numRuns: 40 }
  );
});

(existsSync('../shared/studios') ? test : test.skip).each([
  ['berlin-osm.csv', 437],
  ['us-overpass.tsv', 18909],
  ['london-yoga.geojson', 132],
  ['london-gyms.geojson', 651],
  ['atp-anytime-fitness.geojson', 2324],
  ['atp-orangetheory.geojson', 1364],
  ['salzburg-overpass-turbo.geojson', 3],
  ['xalapa-overpass-raw.json', 1],
])('%s gives %i studios', (name, count) => {
  expect(importFile(`../shared/studios/${name}`).studios).toHaveLength(count);
});

test.each([
  ['CSV', `${CSV}Strong Gym,-33.9,151.2,,https://example.org\n`],
  ['Overpass', JSON.stringify({ elements: [{ lat: 52.5, lon: 13.4, tags }] })],
  [
    'GeoJSON',
    JSON.stringify({
      features: [{ geometry: { type: 'Point', coordinates: [13.4, 52.5] }, properties: tags }],
    }),
  ],
])('a mangled %s file gives sound studios or a message', (_, text) => {
  const outcomes = new Set();
  const property = fc.property(mangled(text), (file) => {
    let studios;
    try {
      ({ studios } = importFile(fileOf(file)));
    } catch (error) {
      outcomes.add('refused');
      return expect(error.message).toMatch(
        /^Cannot import (?!.*(Cannot read prop|is not a function|not iterable))/s
      );
    }
    outcomes.add('read');
    for (const { name, lat, lng, website } of studios) {
      expect([name.trim() !== '', Math.abs(lat) <= 90, Math.abs(lng) <= 180]).toEqual([
        true,
        true,
        true,
      ]);
      expect(website ?? 'https://none').toMatch(/^https?:\/\/\S+$/i);
    }
  });
  fc.assert(property, { seed: 9, numRuns: 400 });
  expect(outcomes.size).toBe(2);
});
