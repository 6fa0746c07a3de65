import type { PlaceKind, Studio } from '@/types/place';
import { isWebAddress } from '@/utils/webAddress';

import type { Fields } from './readRecords';

const categoryOf = (fields: Fields): string =>
  [fields.category, fields.basic_category, fields['taxonomy.primary']]
    .join(' ')
    .toLowerCase()
    .trim();

export const saysWhatItIs = (fields: Fields): boolean =>
  Boolean(fields.leisure || fields.amenity || categoryOf(fields));

function kindsOf(fields: Fields, fallback: PlaceKind | undefined): PlaceKind[] {
  const [leisure, amenity, sport] = [fields.leisure, fields.amenity, fields.sport].map((tag = '') =>
    tag.toLowerCase()
  );
  const sports = sport.split(/\s*[;,]\s*/);
  const category = categoryOf(fields);
  const trains = sports.includes('fitness') || sports.includes('gym');
  const isGym =
    leisure === 'fitness_centre' ||
    amenity === 'gym' ||
    /gym\b|fitness/.test(category) ||
    (trains && leisure === 'sports_centre');
  const isOtherBusiness =
    !isGym && (fields.shop || fields.highway || /cafe|restaurant/.test(amenity));
  const namedYoga = /yoga/i.test(fields.name);
  if (!isOtherBusiness && (namedYoga || sports.includes('yoga') || category.includes('yoga'))) {
    return trains || /gym|fitness/i.test(fields.name) ? ['yoga', 'fitness'] : ['yoga'];
  }
  if (isGym) return ['fitness'];
  return fallback ? [fallback] : [];
}

const numberOf = (text: string | undefined): number =>
  Number(text?.normalize('NFKC').replace(',', '.').replace('\u2212', '-'));

function phoneOf(text = ''): string | null {
  const phone = text
    .split(/[;,]|\s(?:ext|x)\b/i)[0]
    .replace(/^tel:/i, '')
    .replace(/\(0\)\s*/, '')
    .trim();
  return /^\+?[\d\s()./-]+$/.test(phone) && phone.replace(/\D/g, '').length >= 6 ? phone : null;
}

function websiteOf(text = ''): string | null {
  const first = text.split(/[;\s]/)[0];
  const address = /^[^:/@]+\.[a-z]{2,}(\/|$)/i.test(first) ? `https://${first}` : first;
  return isWebAddress(address) ? address : null;
}

function addressOf({ address, street, housenumber, postcode, city, state }: Fields): string {
  const words = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' ');
  // Addresses with a state are mostly written number first.
  const line =
    address ?? (street && (state ? words(housenumber, street) : words(street, housenumber)));
  const rest = state ? [city, words(state, postcode)] : [words(postcode, city)];
  return [line, ...rest.filter((part) => !address?.includes(part ?? ''))]
    .filter(Boolean)
    .join(', ');
}

/** The studio that a record describes, or why it is dropped. */
export function toStudio(fields: Fields, fallback: PlaceKind | undefined): Studio | string {
  if (fields.leisure?.toLowerCase() === 'fitness_station') return 'outdoor equipment';
  if (!fields.name) return 'no name';
  const kinds = kindsOf(fields, fallback);
  if (kinds.length === 0) return 'not a yoga or fitness studio';
  const [lat, lng] = [fields.lat, fields.lng].map(numberOf);
  if (Number.isNaN(lat + lng)) return 'no position';
  // Exports put an unknown position at 0, 0 or at the edge of the map.
  if (Math.abs(lat) > 90 || Math.abs(lng) > 179.999 || (lat === 0 && lng === 0))
    return 'impossible position';
  const rating = numberOf(fields.rating);
  return {
    name: fields.name.replace(/[\s\p{Cc}]+/gu, ' ').trim(),
    kinds,
    lat,
    lng,
    address: addressOf(fields),
    phone: phoneOf(fields.phone),
    website: websiteOf(fields.website),
    rating: rating > 0 && rating <= 5 ? rating : null,
  };
}
