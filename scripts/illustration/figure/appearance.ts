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
  person('slight', 'bun', ['#E6B08A', '#4A3028', '#5895F6', '#52628F']),
  person('broad', 'short', ['#C98F66', '#2E2626', '#3FB3A5', '#586887']),
  person('full', 'curls', ['#A06A47', '#2B2222', '#F4B845', '#3F6C96']),
  person('slight', 'lowBun', ['#F3C9AB', '#A65C32', '#55B596', '#51708F']),
  person('broad', 'cropped', ['#916040', '#262020', '#6FA8F5', '#5E6A88']),
  person('full', 'bob', ['#EEC0A0', '#8E8A90', '#9583E3', '#5D6492']),
  person('slight', 'bun', ['#BE8458', '#2B2224', '#F2806F', '#42688A']),
  person('broad', 'short', ['#F0C2A0', '#7A5636', '#5E93E6', '#5B667C']),
];

/** The same person for the same id, every time (FNV-1a). */
export function appearanceFor(id: string): Appearance {
  let hash = 0x811c9dc5;
  for (const letter of id) hash = Math.imul(hash ^ letter.charCodeAt(0), 0x01000193);
  return APPEARANCES[(hash >>> 8) % APPEARANCES.length];
}
