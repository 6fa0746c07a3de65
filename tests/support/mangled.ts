import fc from 'fast-check';

const SCRAPS = [
  '',
  '"',
  ',',
  ';',
  '\n',
  '<',
  '>',
  '&',
  '{',
  ']',
  '0',
  '-',
  'e9',
  'null',
  '\0',
  '🧘',
];

/** The text after one to four slips: a stretch lost, doubled or replaced, or the end cut off. */
export const mangled = (text: string) =>
  fc
    .array(
      fc.record({
        at: fc.noBias(fc.nat(text.length)),
        length: fc.oneof(fc.nat(3), fc.nat(60), fc.constant(Infinity)),
        scrap: fc.option(fc.oneof(fc.constantFrom(...SCRAPS), fc.string({ unit: 'binary' }))),
      }),
      { minLength: 1, maxLength: 4 }
    )
    .map((slips) =>
      slips.reduce(
        (now, { at, length, scrap }) =>
          now.slice(0, at) +
          (scrap ?? now.slice(at, at + length).repeat(2)) +
          now.slice(at + length),
        text
      )
    );
