import fc from 'fast-check';

import { CATALOGUE, findPose } from '@/services/catalogue';
import { CONDITIONS } from '@/types/pose';

import { groupCautions } from './cautionGroups';
import { alternativesTo, ownCautions } from './ownCautions';
import { firstSide, onSecondSide } from './sides';

const reader = fc.tuple(fc.constantFrom(...CATALOGUE), fc.subarray([...CONDITIONS]));
const settings = { seed: 2, numRuns: 200 };

test('any pose has an alternative that carries none of the conditions of any user', () => {
  fc.assert(
    fc.property(reader, ([pose, conditions]) => {
      const [alternative] = alternativesTo(pose, conditions, CATALOGUE);
      expect(alternative.kind).toBe(pose.kind);
      expect(ownCautions(alternative, conditions)).toEqual([]);
    }),
    settings
  );
});

test.each([
  ['easy-pose', 'chair-mountain'],
  ['thunderbolt', 'chair-mountain'],
  ['bound-angle', 'staff'],
  ['table-top', 'wall-plank'],
])('with a sore knee, %s gives way to %s, which is as gentle', (id, offered) => {
  expect(alternativesTo(findPose(id), ['knee'], CATALOGUE)[0].id).toBe(offered);
});

test("the box lists each caution once, the user's own first", () => {
  fc.assert(
    fc.property(reader, ([pose, conditions]) => {
      const listed = groupCautions(pose, conditions).flatMap(({ entries }) =>
        entries.flatMap((entry) => entry.conditions)
      );
      expect([...listed].sort()).toEqual(pose.cautions.map(({ condition }) => condition).sort());
      const own = listed.filter((condition) => conditions.includes(condition));
      expect(listed.slice(0, own.length)).toEqual(own);
    }),
    settings
  );
});

test('the second side swaps whole words only, and twice gives the first', () => {
  const pose = { ...findPose('tree'), steps: ['Left hand on your right knee, back upright.'] };
  expect(firstSide(pose)).toBe('left');
  expect(onSecondSide(pose).steps).toEqual(['Right hand on your left knee, back upright.']);
  expect(onSecondSide(onSecondSide(pose))).toEqual(pose);
});
