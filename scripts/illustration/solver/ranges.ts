import { SIDES } from '../figure/bones';
import {
  LIMB_LIMITS,
  SPINE_JOINTS,
  SPINE_LIMITS,
  SPINE_MOTIONS,
  beyondLimits,
  beyondSwing,
  type JointRange,
} from '../figure/joints';
import { LIMB_SLOTS, SPINE_SLOTS, type Angles } from '../figure/posing';
import { inWords } from './body';
import { angleGoal, type Goal } from './goal';

const LIMITED_MOTIONS = Object.keys(LIMB_LIMITS) as (keyof typeof LIMB_LIMITS)[];

/** One goal for each way in which a joint can pass the human range. */
export function rangeGoals(range: JointRange): Goal[] {
  const within = (name: string, beyond: (angles: Angles) => number): Goal =>
    angleGoal(
      `the ${inWords(name)} stays in the ${range} range`,
      ({ angles }) => [beyond(angles)],
      3
    );

  const spine = SPINE_JOINTS.flatMap((joint) =>
    SPINE_MOTIONS.map((motion) => {
      const [slot, limits] = [SPINE_SLOTS[joint][motion], SPINE_LIMITS[joint][motion]];
      return within(`${joint} ${motion}`, (angles) => beyondLimits(angles[slot], limits, range));
    })
  );
  const limbs = SIDES.flatMap((side) => [
    ...LIMITED_MOTIONS.map((motion) => {
      const [slot, limits] = [LIMB_SLOTS[side][motion], LIMB_LIMITS[motion]];
      return within(`${side} ${motion}`, (angles) => beyondLimits(angles[slot], limits, range));
    }),
    ...(['shoulder', 'hip'] as const).map((joint) => {
      const [raise, spread] = [
        LIMB_SLOTS[side][`${joint}Raise`],
        LIMB_SLOTS[side][`${joint}Spread`],
      ];
      return within(`${side} ${joint} swing`, (angles) =>
        beyondSwing(joint, angles[raise], angles[spread], range)
      );
    }),
  ]);
  return [...spine, ...limbs];
}
