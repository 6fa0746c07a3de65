import type { Side } from '../figure/bones';
import type { Capsule } from '../solid';
import { type Frame, cross, normalise, scale } from '../vector';
import { DIGITS, type Digit, type HandPose } from './anatomy';
import type { GestureHand, PalmSpot, Spot } from './gesture';
import { type HandBody, capsule, handBody, palmOf, placed } from './handBody';

/** A posed hand somewhere in the world. */
export interface PlacedHand {
  side: Side;
  pose: HandPose;
  /** Carries hand space into the world. */
  frame: Frame;
  body: HandBody;
  wrist: { bend: number; lean: number };
  /** In world space. */
  digits: Record<Digit, Capsule[]>;
  palm: Capsule[];
}

export type PlacedHands = Partial<Record<Side, PlacedHand>>;

export function frameOf(side: Side, { at = [0, 0, 0], fingers, palm }: GestureHand): Frame {
  const y = normalise(fingers);
  const x = normalise(cross(y, palm));
  return { origin: at, x: side === 'right' ? x : scale(x, -1), y, z: cross(x, y) };
}

export function placeHand(
  side: Side,
  pose: HandPose,
  frame: Frame,
  { bend = 0, lean = 0 }: GestureHand['wrist'] = {}
): PlacedHand {
  const body = handBody(pose);
  const inWorld = (capsules: Capsule[]): Capsule[] => capsules.map((each) => placed(frame, each));
  const digits = Object.fromEntries(DIGITS.map((digit) => [digit, inWorld(body.digits[digit])]));
  return {
    side,
    pose,
    frame,
    body,
    wrist: { bend, lean },
    digits: digits as PlacedHand['digits'],
    palm: inWorld(palmOf(body)),
  };
}

export function mirrored({ pose, frame, wrist }: PlacedHand): PlacedHand {
  const [origin, x, y, z] = [frame.origin, frame.x, frame.y, frame.z].map(
    ([across, up, forward]) => [-across, up, forward] as const
  );
  return placeHand('left', pose, { origin, x, y, z }, wrist);
}

const BONE_INDEX: Record<string, number> = { base: 0, middle: 1, end: 2 };

export function capsulesAt(hands: PlacedHands, spot: Spot): Capsule[] {
  const [side, part, detail] = spot.split(' ') as [Side, Digit | PalmSpot, string?];
  const hand = hands[side];
  if (!hand) throw new Error(`"${spot}" names a hand that the gesture does not have`);
  // The thumb's first bone lies inside the palm.
  if (part === 'palm') return [...hand.palm, hand.digits.thumb[0]];
  if (part === 'heel' || part === 'ball') return [placed(hand.frame, hand.body[part])];
  const bones = hand.digits[part];
  if (detail === 'tip') {
    const { to, toRadius } = bones[2];
    return [capsule(to, to, toRadius, toRadius)];
  }
  return detail ? [bones[BONE_INDEX[detail]]] : bones.slice(part === 'thumb' ? 1 : 0);
}
