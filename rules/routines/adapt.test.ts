import fc from 'fast-check';

import { ownCautionLevel } from '@/rules/poses/ownCautions';
import { STAND_INS } from '@/rules/poses/standIns';
import { estimateSeconds } from '@/rules/session/duration';
import { CATALOGUE, findPose } from '@/services/catalogue';
import { COURSE, LESSONS, ROUTINES } from '@/services/routines';
import { CONDITIONS, type Condition } from '@/types/pose';

import { adapt, placeOf } from './adapt';

const SEQUENCES = [...ROUTINES, ...LESSONS];
const changesOfPlace = (items: ReturnType<typeof adapt>) =>
  items.filter(({ pose }, index) => index > 0 && placeOf(pose) !== placeOf(items[index - 1].pose))
    .length;
const adaptedIds = (id: string, ...conditions: Condition[]) =>
  adapt(ROUTINES.find((routine) => routine.id === id)!.items, conditions, CATALOGUE).map(
    ({ poseId }) => poseId
  );

test('every pose that a template or a stand-in names is a beginner pose', () => {
  const ids = [
    ...ROUTINES.flatMap(({ items }) => items.map(({ poseId }) => poseId)),
    ...COURSE.weeks.flatMap(({ lessons }) => lessons.flatMap(({ poseIds }) => poseIds)),
    ...[COURSE, ...ROUTINES].map(({ coverPoseId }) => coverPoseId),
    ...Object.entries(STAND_INS).flat(2),
  ];
  expect(ids.filter((id) => findPose(id!)?.difficulty !== 'beginner')).toEqual([]);
});

test.each(SEQUENCES)('$name takes 5 to 25 minutes and changes place at most twice', ({ items }) => {
  expect(
    estimateSeconds(items, findPose, { voice: 'brief', conditions: [] })
  ).toBeGreaterThanOrEqual(5 * 60);
  expect(estimateSeconds(items, findPose, { voice: 'full', conditions: [] })).toBeLessThanOrEqual(
    25 * 60
  );
  expect(changesOfPlace(adapt(items, [], CATALOGUE))).toBeLessThanOrEqual(2);
});

test('the course has 28 lessons of eight poses, and each week is longer than the last', () => {
  expect(LESSONS.map(({ items }) => items.length)).toEqual(Array(28).fill(8));
  const weeks = [0, 7, 14, 21].map((first) =>
    estimateSeconds(
      LESSONS.slice(first, first + 7).flatMap(({ items }) => items),
      findPose,
      { voice: 'full', conditions: [] }
    )
  );
  expect(weeks).toEqual([...new Set(weeks)].sort((a, b) => a - b));
});

test('any conditions leave a whole sequence with no pose to avoid and no repeated stand-in', () => {
  const check = (conditions: Condition[]) => {
    for (const { items } of SEQUENCES) {
      const adapted = adapt(items, conditions, CATALOGUE);
      const faulty = adapted.filter(
        ({ pose, holdSec }) =>
          ownCautionLevel(pose, conditions) === 'avoid' ||
          pose.difficulty !== 'beginner' ||
          holdSec < 10 ||
          holdSec > pose.suggestedMaxHoldSec
      );
      expect(faulty).toEqual([]);
      expect(adapted.map(({ swap, poseId }) => swap?.from.id ?? poseId)).toEqual(
        items.map(({ poseId }) => poseId)
      );
      expect(new Set(adapted.map(({ poseId }) => poseId)).size).toBe(
        new Set(items.map(({ poseId }) => poseId)).size
      );
      expect(changesOfPlace(adapted)).toBeLessThanOrEqual(2);
    }
  };
  const examples = [[], [...CONDITIONS], ...CONDITIONS.map((one) => [one])].map(
    (conditions): [Condition[]] => [conditions]
  );
  fc.assert(fc.property(fc.subarray([...CONDITIONS]), check), { seed: 4, numRuns: 100, examples });
});

test('a bad knee rests on the back in place of kneeling', () => {
  expect(adaptedIds('back', 'knee')[5]).toBe('knees-to-chest');
});

test('in pregnancy nothing lies on the back or the front, and the rest is on the side', () => {
  const lying = SEQUENCES.flatMap(({ items }) => adapt(items, ['pregnancy'], CATALOGUE))
    .filter(({ pose }) => pose.family.startsWith('on-the-'))
    .map(({ poseId }) => poseId);
  expect(new Set(lying)).toEqual(new Set(['side-lying-rest']));
  expect(adaptedIds('wind-down', 'pregnancy').pop()).toBe('side-lying-rest');
});

test.each([
  ['downward-dog', 'pregnancy', 20],
  ['legs-up-the-wall', 'high-blood-pressure', 30],
  ['corpse', 'knee', 120],
  ['warrior-2', 'hip', 120],
])('two minutes of %s with %s become %d seconds', (poseId, condition, holdSec) => {
  expect(adapt([{ poseId, holdSec: 120 }], [condition], CATALOGUE)).toMatchObject([
    { poseId, holdSec },
  ]);
});

test('with high blood pressure, a forward fold keeps the head up', () => {
  const fold = [{ poseId: 'standing-forward-bend', holdSec: 30 }];
  expect(adapt(fold, ['high-blood-pressure'], CATALOGUE)).toMatchObject([{ poseId: 'wall-dog' }]);
});
