import { parse } from 'csv-parse/sync';

/** One row or feature. Keys are lower case, with the position under `lat` and `lng`. */
export type Fields = Record<string, string>;

type Tags = Record<string, unknown>;
type Point = { lat?: number; lon?: number };
interface Element extends Point {
  features?: Element[];
  elements?: Element[];
  properties?: Tags;
  tags?: Tags;
  center?: Point;
  geometry?: { coordinates?: unknown[] } | null;
}

const SYNONYMS = new Map(
  Object.entries({
    latitude: 'lat',
    longitude: 'lng',
    lon: 'lng',
    long: 'lng',
    telephone: 'phone',
    url: 'website',
    full: 'address',
    zip: 'postcode',
    postal_code: 'postcode',
    house_number: 'housenumber',
    phone_number: 'phone',
    kind: 'category',
  })
);

function keyOf(heading: string): string {
  const key = heading
    .trim()
    .toLowerCase()
    .replace(/^(@|addr:|contact:)/, '')
    .replace(/\s+/g, '_');
  return SYNONYMS.get(key) ?? key;
}

function fieldsOf(entries: [string, unknown][]): Fields {
  const filled = entries.map(([key, value]) => [keyOf(key), String(value ?? '').trim()]);
  return Object.fromEntries(filled.filter(([, value]) => value !== ''));
}

/** A point, or the middle of a shape's extent. */
function positionOf(element: Element): Point {
  const numbers = element.geometry?.coordinates?.flat(Infinity).map(Number);
  if (!numbers?.length) return element.center ?? { lat: element.lat, lon: element.lon };
  if (typeof element.geometry?.coordinates?.[0] === 'number')
    return { lon: numbers[0], lat: numbers[1] };
  const [lon, lat] = [0, 1].map((axis) => {
    const values = numbers.filter((_, index) => index % 2 === axis);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  return { lat, lon };
}

function readJson(text: string): Fields[] {
  // In the one-feature-a-line form, the first line is a whole object.
  const documents = /^\{.*\}\s*\n\s*\{/.test(text)
    ? text.split('\n').filter((line) => line.trim())
    : [text];
  return documents
    .flatMap((document): Element | Element[] => JSON.parse(document))
    .flatMap((element) => element.features ?? element.elements ?? element)
    .map((element) => {
      const { lat, lon } = positionOf(element);
      const tags = Object.entries(element.properties ?? element.tags ?? {});
      return fieldsOf([...tags, ['lat', lat], ['lng', lon]]);
    });
}

function readTable(text: string): Fields[] {
  const lines = text.split(/\r\n|\r|\n/);
  for (const [start, line] of lines.slice(0, 20).entries()) {
    for (const delimiter of [',', ';', '\t', '|']) {
      const keys = line.replaceAll('"', '').split(delimiter).map(keyOf);
      if (!['name', 'lat', 'lng'].every((key) => keys.includes(key))) continue;
      const [headings, ...rows] = parse(lines.slice(start).join('\n'), {
        delimiter,
        // Overpass never quotes its tab-separated values, so a quote there is part of a name.
        quote: delimiter === '\t' && line.startsWith('@') ? false : '"',
        relax_quotes: true,
        relax_column_count_less: true,
        skip_records_with_empty_values: true,
      });
      return rows.map((row) => fieldsOf(headings.map((heading, at) => [heading, row[at]])));
    }
  }
  throw new Error('found no header row with name, latitude and longitude columns');
}

export function readRecords(bytes: Uint8Array): Fields[] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).trim();
  return /^[{[]/.test(text) ? readJson(text) : readTable(text);
}
