export type HairStyle = 'bun' | 'lowBun' | 'bob' | 'short' | 'curls' | 'cropped';
export type Build = 'slight' | 'full' | 'broad';

/** Who stands in a picture. Colours are `#rrggbb`. */
export interface Appearance {
  skin: string;
  hair: string;
  hairStyle: HairStyle;
  build: Build;
  top: string;
  bottoms: string;
}

const person = (
  build: Build,
  hairStyle: HairStyle,
  [skin, hair, top, bottoms]: [string, string, string, string]
): Appearance => ({ skin, hair, hairStyle, build, top, bottoms });

export const APPEARANCES: readonly Appearance[] = [
  person('slight', 'bun', ['#E6B08A', '#4A3028', '#4C8DF6', '#46557F']),
  person('broad', 'short', ['#C98F66', '#2E2626', '#3FB3A5', '#4D5B78']),
  person('full', 'curls', ['#96603F', '#2B2222', '#F4B845', '#3F6C96']),
  person('slight', 'lowBun', ['#F3C9AB', '#A65C32', '#55B596', '#47627E']),
  person('broad', 'cropped', ['#87563A', '#262020', '#6FA8F5', '#535E7A']),
  person('full', 'bob', ['#EEC0A0', '#8E8A90', '#9583E3', '#505681']),
  person('slight', 'bun', ['#BE8458', '#2B2224', '#F2806F', '#42688A']),
  person('broad', 'short', ['#F0C2A0', '#7A5636', '#4F86E0', '#5B667C']),
];

/** The same person for the same id, every time (FNV-1a). */
export function appearanceFor(id: string): Appearance {
  let hash = 0x811c9dc5;
  for (const letter of id) hash = Math.imul(hash ^ letter.charCodeAt(0), 0x01000193);
  return APPEARANCES[(hash >>> 8) % APPEARANCES.length];
}
