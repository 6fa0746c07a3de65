import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import tree from '../poses/balance/tree';
import { subjectsOf } from '../subjects';
import { codeHash, fingerprintOf } from './fingerprint';
import { orphanFiles, staleSubjects } from './store';

const [subject] = subjectsOf(tree);
const files = ['assets/poses/tree.webp', 'assets/poses/thumbs/tree.webp'];

test('a picture is stale when its posture or person changes, or a file is missing', () => {
  const manifest = { tree: fingerprintOf(subject) };
  const isStale = (changed, stored = files) =>
    staleSubjects([changed], manifest, stored).length > 0;
  expect(isStale(subjectsOf({ ...tree, cue: 'New words.' })[0])).toBe(false);
  expect(isStale({ ...subject, shape: { camera: { turn: 1, tilt: 2 } } })).toBe(true);
  expect(isStale({ ...subject, appearance: { ...subject.appearance, skin: 'blue' } })).toBe(true);
  expect(isStale(subject, files.slice(0, 1))).toBe(true);
});

test('a file that belongs to no subject is an orphan', () => {
  const gone = 'assets/poses/thumbs/gone.webp';
  expect(orphanFiles([subject], [...files, gone])).toEqual([gone]);
});

test('the code hash follows imports, and ignores comments and types', () => {
  const dir = mkdtempSync(join(tmpdir(), 'code-'));
  const hashWith = (imported) => {
    writeFileSync(join(dir, 'a.ts'), "import { b } from './b'; export const a = b;");
    writeFileSync(join(dir, 'b.ts'), imported);
    return codeHash([join(dir, 'a.ts')]);
  };
  const before = hashWith('export const b = 1;');
  expect(hashWith('// Why.\nexport const b: number = 1;')).toBe(before);
  expect(hashWith('export const b = 2;')).not.toBe(before);
  rmSync(dir, { recursive: true });
});
