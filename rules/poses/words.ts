const NUMERALS = new Map(
  Object.entries({ i: '1', ii: '2', iii: '3', one: '1', two: '2', three: '3' })
);

/** "Cobra pose", and the same while it is being typed. */
const FILLER = /^(p|po|pos|poses?|posture|yoga|asana|the)$/;

/** Lower-case words, without diacritics, apostrophes or hyphens. */
export function wordsOf(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

export const withDigits = (words: string[]): string[] =>
  words.map((word) => NUMERALS.get(word) ?? word);

export const withoutFillers = (words: string[]): string[] =>
  words.filter((word) => !FILLER.test(word));

/** One spelling for the ways that Sanskrit is written: vrksasana, vrikshasana, vrikshaasan. */
export function soundOf(words: string[]): string {
  return words
    .map((word) => word.replace(/a$/, ''))
    .join('')
    .replace(/([sc])h/g, '$1')
    .replace(/w/g, 'v')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/ri/g, 'r')
    .replace(/(.)\1+/g, '$1');
}
