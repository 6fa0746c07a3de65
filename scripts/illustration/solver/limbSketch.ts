import type { LimbBone, Side } from '../figure/bones';
import { signOf } from '../figure/posing';
import type { HandShapeName } from '../hand/shapes';
import { scale, type Vec3 } from '../vector';
import { vectorOf } from './direction';
import { turnBetween, wish, type Goal } from './goal';
import type { ArmSketch, Direction, LegSketch, Posture, Spot } from './posture';
import type { PairedSpot } from './spots';

/** Every spot that rests on a level surface. */
const restingSpots = ({ mat = [], props = [] }: Posture): Spot[] => [
  ...mat,
  ...props.flatMap((sketch) =>
    'under' in sketch
      ? sketch.under
      : sketch.prop === 'chair'
        ? [...(sketch.seat ?? []), ...(sketch.backrest ?? [])]
        : []
  ),
];

const includes = (spots: Spot[], side: Side, spot: PairedSpot): boolean =>
  spots.includes(spot) || spots.includes(`${side} ${spot}`);

/** One arm's sketch, with what its contacts imply. */
export function armOf(posture: Posture, side: Side): ArmSketch & { hand: HandShapeName } {
  const rests = (spot: PairedSpot): boolean => includes(restingSpots(posture), side, spot);
  const onWall = posture.props?.find(
    (each) => each.prop === 'wall' && includes(each.touching, side, 'palm')
  );
  const implied: ArmSketch =
    onWall?.prop === 'wall'
      ? { palm: onWall.at, hand: 'flat' }
      : rests('palm')
        ? { palm: 'down', hand: 'flat' }
        : rests('back of hand')
          ? { palm: 'up' }
          : rests('fingertips')
            ? { hand: 'fingertips' }
            : {};
  return { hand: 'together', ...implied, ...posture.arms, ...posture[`${side}Arm`] };
}

/** One leg's sketch, with what its contacts imply. */
export function legOf(posture: Posture, side: Side): LegSketch {
  const rests = (spot: PairedSpot): boolean => includes(restingSpots(posture), side, spot);
  const implied: LegSketch = rests('sole')
    ? { sole: 'down' }
    : rests('top of foot') || rests('shin')
      ? { point: 76 }
      : {};
  return { ...implied, ...posture.legs, ...posture[`${side}Leg`] };
}

function pointing(
  side: Side,
  bone: LimbBone,
  axis: 'x' | 'y' | 'z',
  sign: number,
  weight: number,
  direction?: Direction
): Goal[] {
  if (direction === undefined) return [];
  const wanted: Vec3 = scale(vectorOf(direction, side), sign);
  return [wish(weight, ({ skeleton }) => turnBetween(skeleton[side][bone][axis], wanted))];
}

export const armWishes = (arm: ArmSketch, side: Side): Goal[] => [
  ...pointing(side, 'upperArm', 'y', -1, 0.08, arm.upper),
  ...pointing(side, 'forearm', 'y', -1, 0.08, arm.lower ?? arm.upper),
  ...pointing(side, 'hand', 'x', -signOf(side), 0.07, arm.palm),
  ...pointing(side, 'hand', 'y', -1, 0.1, arm.fingers),
];

export const legWishes = (leg: LegSketch, side: Side): Goal[] => [
  ...pointing(side, 'thigh', 'y', -1, 0.1, leg.upper),
  ...pointing(side, 'shin', 'y', -1, 0.1, leg.lower ?? leg.upper),
  ...pointing(side, 'thigh', 'z', 1, 0.07, leg.kneecap),
  ...pointing(side, 'foot', 'y', -1, 0.07, leg.sole),
  ...pointing(side, 'foot', 'z', 1, 0.1, leg.toes),
];
