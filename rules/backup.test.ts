import fc from 'fast-check';

import { mangled } from '@/tests/support/mangled';
import { SAMPLE_DATA, storedPlan } from '@/tests/support/storedData';
import { checksum } from '@/utils/checksum';

import { readBackup, writeBackup } from './backup';

const NOW = new Date('2026-02-05T12:00:00Z');
const TEXT = writeBackup(SAMPLE_DATA, NOW);
const read = (text) => readBackup({ size: text.length, text: async () => text });

/** The sample with other parts, and a checksum that vouches for them. */
function withParts(changes) {
  const file = JSON.parse(TEXT);
  const parts = { ...file.parts, ...changes };
  return JSON.stringify({ ...file, parts, checksum: checksum(JSON.stringify(parts)) });
}

test.each([
  ['as written', TEXT],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['laid out by an editor', JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')],
])('a backup %s gives back all the data', async (_, text) => {
  expect(await read(text)).toEqual({ exportedAt: NOW.toISOString(), data: SAMPLE_DATA });
});

test.each([
  ['more than 20 plans', { plans: Array.from({ length: 21 }, (_, n) => storedPlan(`p${n}`)) }],
  ['40 characters', { plans: [{ ...storedPlan('a'), name: 'x'.repeat(41) }] }],
  [
    '10 to 600',
    { plans: [{ ...storedPlan('a'), items: [{ poseId: 'c', order: 0, holdSec: 9 }] }] },
  ],
  ['damaged', { settings: undefined }],
  ['damaged', { '2026-02': [['a', 'Morning', '07:00', 1, [[2, 7, null, 0]]]] }],
  ['damaged', { '2026-02': [['a', 'Morning', '07:00', 1, [[31, 1, null, 0]]]] }],
  ['damaged', { constructor: [], notes: [] }],
])('a right checksum does not excuse "%s"', async (cause, changes) => {
  await expect(read(withParts(changes))).rejects.toThrow(cause);
});

test('a mangled backup gives the very same data or a refusal', async () => {
  const isSafe = (text) =>
    read(text).then(
      ({ data }) => expect(data).toEqual(SAMPLE_DATA),
      (error) => expect(error.title).toBe('File not restored')
    );
  await fc.assert(fc.asyncProperty(mangled(TEXT), isSafe), { seed: 11, numRuns: 500 });
});
