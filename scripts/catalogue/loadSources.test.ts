import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadSource, sourceIds } from './loadSources';

const root = mkdtempSync(join(tmpdir(), 'sources-'));
const source = (id, family) => `exports.default = ${JSON.stringify({ id, family })};`;

beforeAll(() => {
  const files = {
    'seated/good.ts': source('good', 'seated'),
    'seated/broken.ts': "throw new Error('unfinished');",
    'seated/empty.ts': '',
    'seated/misnamed.ts': source('other', 'seated'),
    'seated/misplaced.ts': source('misplaced', 'wall'),
    'seated/twice.ts': source('twice', 'seated'),
    'wall/twice.ts': source('twice', 'wall'),
  };
  ['seated', 'wall'].forEach((name) => mkdirSync(join(root, 'poses', name), { recursive: true }));
  Object.entries(files).forEach(([file, text]) => writeFileSync(join(root, 'poses', file), text));
});
afterAll(() => rmSync(root, { recursive: true }));

test('one source loads while another is broken', () => {
  expect(sourceIds(root)).toEqual(expect.arrayContaining(['good', 'broken']));
  expect(loadSource('good', root)).toEqual({ id: 'good', family: 'seated' });
});

test.each([
  ['absent', 'No pose or mudra'],
  ['empty', 'no default export'],
  ['misnamed', 'must match'],
  ['misplaced', 'belongs in'],
  ['twice', 'used twice'],
])('a source that is %s is refused', (id, message) => {
  expect(() => loadSource(id, root)).toThrow(message);
});
