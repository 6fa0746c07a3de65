import fc from 'fast-check';

import { WORLD, cross, distance, scale } from '../vector';
import { LIMB_MOTIONS } from './joints';
import {
  ANGLE_COUNT,
  LIMB_SLOTS,
  SPINE_SLOTS,
  poseSkeleton,
  restingAngles,
  swingToward,
} from './posing';

const SEEDED = { seed: 1, numRuns: 40 };
const anyAngles = fc
  .array(fc.integer({ min: -120, max: 120 }), { minLength: ANGLE_COUNT, maxLength: ANGLE_COUNT })
  .map((angles) => Float64Array.from(angles));

test('at rest, every bone has the axes of the room', () => {
  const { trunk, left, right } = poseSkeleton(WORLD, restingAngles());
  for (const frame of [trunk, left, right].flatMap(Object.values)) {
    expect(distance(frame.x, WORLD.x) + distance(frame.y, WORLD.y)).toBeCloseTo(0);
  }
  expect(distance(left.foot.origin, [8.6, -82, 0])).toBeCloseTo(0);
});

test('a knee bends backward, an elbow forward, and a left twist faces left', () => {
  const angles = restingAngles();
  angles[LIMB_SLOTS.right.kneeBend] = angles[LIMB_SLOTS.right.elbowBend] = 90;
  angles[SPINE_SLOTS.neck.twist] = 90;
  const { right, trunk } = poseSkeleton(WORLD, angles);
  expect(right.foot.origin[2]).toBeCloseTo(-40);
  expect(right.hand.origin[2] - right.forearm.origin[2]).toBeCloseTo(25.5);
  expect(trunk.head.z[0]).toBeCloseTo(1);
});

test('an arm reaches straight overhead, and its collarbone follows', () => {
  const angles = restingAngles();
  const { shoulderRaise, shoulderSpread } = LIMB_SLOTS.right;
  [angles[shoulderRaise], angles[shoulderSpread]] = swingToward(
    'shoulder',
    WORLD,
    'right',
    [0, 1, 0]
  );
  const { left, right } = poseSkeleton(WORLD, angles);
  expect(distance(scale(right.upperArm.y, -1), [0, 1, 0])).toBeCloseTo(0);
  expect(right.upperArm.origin[1] - left.upperArm.origin[1]).toBeGreaterThan(4);
});

test('any angles keep the bones rigid and right-handed', () => {
  fc.assert(
    fc.property(anyAngles, (angles) => {
      const { left, right } = poseSkeleton(WORLD, angles);
      for (const limbs of [left, right]) {
        expect(distance(limbs.thigh.origin, limbs.shin.origin)).toBeCloseTo(42);
        expect(distance(limbs.forearm.origin, limbs.hand.origin)).toBeCloseTo(25.5);
        expect(distance(cross(limbs.hand.x, limbs.hand.y), limbs.hand.z)).toBeCloseTo(0);
      }
    }),
    SEEDED
  );
});

test('the same angles on both sides give mirror images', () => {
  fc.assert(
    fc.property(anyAngles, (random) => {
      const angles = restingAngles();
      LIMB_MOTIONS.forEach((motion, index) => {
        angles[LIMB_SLOTS.left[motion]] = angles[LIMB_SLOTS.right[motion]] = random[index];
      });
      const { left, right } = poseSkeleton(WORLD, angles);
      const mirrored = ([x, y, z]) => [-x, y, z];
      for (const bone of ['hand', 'toes']) {
        for (const key of ['origin', 'y', 'z']) {
          expect(distance(mirrored(left[bone][key]), right[bone][key])).toBeCloseTo(0);
        }
      }
    }),
    SEEDED
  );
});
