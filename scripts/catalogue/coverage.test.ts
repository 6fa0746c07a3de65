import { existsSync, readFileSync } from 'node:fs';

import { CONDITIONS } from '@/types/pose';

import { catalogueOf } from './entries';
import { loadAllSources } from './loadSources';
import { fromRoot } from './paths';

const sources = loadAllSources();
const entries = catalogueOf(sources);
const poses = entries.filter((entry) => entry.kind === 'pose');
const beginner = poses.filter((pose) => pose.difficulty === 'beginner');

test('there are 150 poses, 65 of them for beginners, and 24 mudras', () => {
  expect(poses.length).toBeGreaterThanOrEqual(150);
  expect(beginner.length).toBeGreaterThanOrEqual(65);
  expect(entries.length - poses.length).toBeGreaterThanOrEqual(24);
});

test('40 easier versions are pictured with a block, strap, bolster, chair or wall', () => {
  const withProp = sources.filter(({ easier }) =>
    easier.posture?.props?.some(({ prop }) => prop !== 'blanket')
  );
  expect(withProp.length).toBeGreaterThanOrEqual(40);
});

test.each(CONDITIONS)('a beginner with "%s" has 15 poses that carry no caution for it', (name) => {
  const clear = beginner.filter((pose) => pose.cautions.every((one) => one.condition !== name));
  expect(clear.length).toBeGreaterThanOrEqual(15);
});

test('a beginner pose leads only to beginner poses', () => {
  const ids = beginner.map((pose) => pose.id);
  const leading = beginner.filter((pose) =>
    [pose.startsFrom, pose.counterPose, pose.easier.poseId].some((id) => id && !ids.includes(id))
  );
  expect(leading.map((pose) => pose.id)).toEqual([]);
});

test('advice to kneel names some padding, unless the pose has a knee caution of its own', () => {
  const KNEELS = /\bkneel|knees? (down|on the mat)|lower your knees?, /i;
  const bare = poses
    .filter((pose) => pose.cautions.every(({ condition }) => condition !== 'knee'))
    .flatMap((pose) => [pose.easier.text, ...pose.cautions.map(({ advice }) => advice)])
    .filter((words) => KNEELS.test(words) && !/blanket|cushion/.test(words));
  expect(bare).toEqual([]);
});

const NAME_LIST = fromRoot('../shared/content/pose-names.tsv');

(existsSync(NAME_LIST) ? test : test.skip)(
  'every pose on four or more public lists is here',
  () => {
    const known = poses.map((pose) => pose.nameSanskrit);
    const missing = readFileSync(NAME_LIST, 'utf8')
      .split('\n')
      .map((line) => line.split('\t'))
      .filter(([sanskrit, , , , lists]) => Number(lists) >= 4 && !known.includes(sanskrit));
    expect(missing.map(([sanskrit]) => sanskrit)).toEqual([]);
  }
);
