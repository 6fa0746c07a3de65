import { readFileSync } from 'node:fs';

import { catalogueProblems } from './catalogueProblems';
import { catalogueOf } from './entries';
import { loadAllSources } from './loadSources';
import { fromRoot, POSE_IMAGES_MODULE, POSES_JSON } from './paths';
import { hashOf } from './pictures/fingerprint';
import {
  orphanFiles,
  PICTURE_BUDGET_BYTES,
  readManifest,
  staleSubjects,
  storedBytes,
  storedFiles,
} from './pictures/store';
import { poseImagesModule } from './poseImagesModule';
import { subjectsOf } from './subjects';

const sources = loadAllSources();
const subjects = sources.flatMap(subjectsOf);
const read = (path) => readFileSync(fromRoot(path), 'utf8').replaceAll('\r\n', '\n');

test('the sources have no bad words, broken links or repeats', () => {
  expect(catalogueProblems(sources)).toEqual([]);
});

describe('what `npm run catalogue` writes', () => {
  test('poses.json is up to date', () => {
    expect(JSON.parse(read(POSES_JSON))).toEqual(catalogueOf(sources));
  });

  test('poseImages.ts is up to date', () => {
    expect(read(POSE_IMAGES_MODULE)).toBe(poseImagesModule(subjects.map(({ name }) => name)));
  });

  test('every picture is up to date and has passed the anatomy checks', () => {
    const stale = staleSubjects(subjects, readManifest(), storedFiles());
    expect(stale.map(({ name }) => name)).toEqual([]);
  });

  test('every picture that an entry names is stored, and no other', () => {
    const named = catalogueOf(sources).flatMap((e) => [e.imageAsset, e.easier.imageAsset ?? []]);
    expect(storedFiles()).toEqual(expect.arrayContaining(named.flat()));
    expect(orphanFiles(subjects, storedFiles())).toEqual([]);
  });

  test('no two pictures are the same', () => {
    const files = storedFiles();
    const hashes = files.map((file) => hashOf(readFileSync(fromRoot(file))));
    expect(files.filter((_, index) => hashes.indexOf(hashes[index]) !== index)).toEqual([]);
  });

  test('the pictures fit their budget', () => {
    expect(storedBytes()).toBeLessThan(PICTURE_BUDGET_BYTES);
  });
});

test.each([
  ['downward-dog', 'glaucoma', 'avoid'],
  ['standing-forward-bend', 'osteoporosis', 'avoid'],
  ['childs-pose', 'knee', 'avoid'],
  ['cobra', 'pregnancy', 'avoid'],
  ['table-top', 'knee', 'modify'],
  ['tree', 'balance', 'modify'],
  ['corpse', 'pregnancy', 'modify'],
])('%s with %s is marked %s', (id, condition, level) => {
  const { cautions } = catalogueOf(sources).find((entry) => entry.id === id);
  expect(cautions).toContainEqual(expect.objectContaining({ condition, level }));
});
