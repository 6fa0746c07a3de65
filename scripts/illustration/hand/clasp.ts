import type { Side, Skeleton } from '../figure/bones';
import { capsulesField } from '../render/field';
import type { Capsule } from '../solid';
import {
  add,
  directionToWorld,
  distance,
  dot,
  mix,
  normalise,
  pointToLocal,
  scale,
  subtract,
  type Frame,
  type Vec3,
} from '../vector';
import { FINGERS } from './anatomy';
import { handSpace } from './shapes';

type Hands = Record<Side, Capsule[]>;

const FINGER_CAPSULES = 3 * FINGERS.length;
/** How far each hand's fingers step aside, in centimetres, to pass between the other's. */
const STAGGER = 0.6;

const fingersOf = (hand: Capsule[]): Capsule[][] =>
  FINGERS.map((_, i) => hand.slice(-FINGER_CAPSULES).slice(3 * i, 3 * i + 3));

const headingOf = (finger: Capsule[]): Vec3 => normalise(subtract(finger[2].to, finger[0].from));

/** Whether most fingers run through the other hand. Those pressed side by side in prayer do not. */
function areCrossed({ left, right }: Hands): boolean {
  const toRight = capsulesField(right, 0);
  const twins = fingersOf(right);
  const crossing = fingersOf(left).filter(
    (finger, i) =>
      dot(headingOf(finger), headingOf(twins[i])) < 0.7 &&
      finger.some(({ from, to }) =>
        [0.25, 0.5, 0.75, 1].some((share) => toRight(...mix(from, to, share)) < -0.25)
      )
  );
  return crossing.length >= 3;
}

/** Whether the hands meet fingers first above the head, as in a clasp turned inside out. */
function meetOverhead({ trunk }: Skeleton, left: Frame, right: Frame): boolean {
  return (
    pointToLocal(trunk.neck, left.origin)[1] > 30 &&
    dot(left.y, right.y) < -0.5 &&
    dot(left.z, right.z) > 0.5 &&
    dot(left.y, subtract(right.origin, left.origin)) > 0 &&
    distance(left.origin, right.origin) < 27
  );
}

/** Leads each finger past its twin's knuckle and lays it on the back of the twin's hand. */
function woven(
  hand: Capsule[],
  own: Frame,
  twin: Capsule[],
  other: Frame,
  step: number
): Capsule[] {
  const twins = fingersOf(twin);
  const fingers = fingersOf(hand).flatMap((finger, i) => {
    const aside = step + 0.25 * (1.5 - i);
    const waypoints: Vec3[] = [
      [aside, 0.4 + 1.5 * dot(own.y, other.y), -0.9],
      [aside, -2.4, -1.8],
      [aside, -6, -1.5],
    ];
    let joint = finger[0].from;
    return finger.map((bone, b) => {
      const from = joint;
      const goal = add(twins[i][0].from, directionToWorld(other, waypoints[b]));
      joint = add(from, scale(normalise(subtract(goal, from)), distance(bone.from, bone.to)));
      return { ...bone, from, to: joint };
    });
  });
  return [...hand.slice(0, -FINGER_CAPSULES), ...fingers];
}

/** The hands as they are drawn: the fingers of a clasp interlace. */
export function clasped(hands: Hands, skeleton: Skeleton): Hands {
  const left = handSpace(skeleton.left.hand, 'left');
  const right = handSpace(skeleton.right.hand, 'right');
  if (!areCrossed(hands) && !meetOverhead(skeleton, left, right)) return hands;
  return {
    left: woven(hands.left, left, hands.right, right, STAGGER),
    right: woven(hands.right, right, hands.left, left, -STAGGER),
  };
}
