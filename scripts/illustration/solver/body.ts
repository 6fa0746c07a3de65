import { capsule, placed } from '../figure/anatomy';
import type { Appearance } from '../figure/appearance';
import { SIDES, type LimbBone, type Side, type Skeleton, type TrunkBone } from '../figure/bones';
import { fleshOf, type Flesh } from '../figure/flesh';
import { poseSkeleton, restingAngles, type Angles } from '../figure/posing';
import { handCapsules, type HandShapeName } from '../hand/shapes';
import type { Capsule } from '../solid';
import { WORLD, type Frame } from '../vector';

export type Bone = Flesh['bone'];

/** The figure in one position. `flesh` includes the hands, and keeps its order. */
export interface Body {
  angles: Angles;
  skeleton: Skeleton;
  flesh: Flesh[];
}

/** One person with chosen hand shapes, ready to be posed. */
export interface Figure {
  hands: Record<Side, HandShapeName>;
  resting: Body;
  pose: (pelvis: Frame, angles: Angles) => Body;
}

export const frameOf = (skeleton: Skeleton, bone: Bone, side: Side | null): Frame =>
  side ? skeleton[side][bone as LimbBone] : skeleton.trunk[bone as TrunkBone];

/** The palm, the middle finger and the two outer tips stand in for the whole left hand. */
function handOutline(shape: HandShapeName): Capsule[] {
  const digits = handCapsules(WORLD, 'left', shape).slice(-15);
  const palm = [-2, 2].map((z) => capsule([0, -2.5, z * 0.6], 1.5, [0, -8.5, z], 1.4));
  return [...palm, digits[2], ...digits.slice(6, 9), digits[14]];
}

export function figureOf(appearance: Appearance, hands: Figure['hands']): Figure {
  const outlines = { left: handOutline(hands.left), right: handOutline(hands.right) };
  const pose = (pelvis: Frame, angles: Angles): Body => {
    const skeleton = poseSkeleton(pelvis, angles);
    const flesh = fleshOf(skeleton, appearance);
    for (const side of SIDES) {
      for (const local of outlines[side]) {
        const { from, to, fromRadius, toRadius } = placed(skeleton[side].hand, local, side);
        flesh.push({ from, to, fromRadius, toRadius, bone: 'hand', side });
      }
    }
    return { angles, skeleton, flesh };
  };
  return { hands, pose, resting: pose(WORLD, restingAngles()) };
}

/** "left upper arm", for messages. */
export const nameOf = ({ bone, side }: Pick<Flesh, 'bone' | 'side'>): string =>
  inWords(side ? `${side} ${bone}` : bone);

export const inWords = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
