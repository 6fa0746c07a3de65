import type { Side } from '../figure/bones';
import { add, dot, mix, pointToLocal } from '../vector';
import { CUP_RANGE, DIGITS, type Finger, RANGES, type Range, WRIST_RANGES } from './anatomy';
import type { Gesture, SpotPair } from './gesture';
import type { PlacedHand, PlacedHands } from './placedHand';
import { solveGesture } from './solveGesture';
import { CLEARANCE, apartPairs, gapAt, giveAt, solidPairs } from './touch';

const TOUCHING_CM = 0.05;
const PRESS_SLACK_CM = 0.15;
const RANGE_SLACK_DEGREES = 0.5;
const STRAIGHT_DEGREES = { knuckle: 30, beyond: 25 };

function touchFaults(gesture: Gesture, hands: PlacedHands): string[] {
  const check = (pair: SpotPair, fault: string, [low, high]: Range): string[] => {
    const gap = gapAt(hands, pair);
    return gap >= low && gap <= high ? [] : [`${pair.join(` ${fault} `)} (${gap.toFixed(2)} cm)`];
  };
  return [
    ...gesture.contacts.flatMap((pair) => check(pair, 'does not reach', [-Infinity, TOUCHING_CM])),
    ...apartPairs(gesture).flatMap((pair) =>
      check(pair, 'should not touch', [CLEARANCE, Infinity])
    ),
    ...solidPairs(gesture).flatMap((pair) =>
      check(pair, 'passes through', [-giveAt(gesture, pair) - PRESS_SLACK_CM, Infinity])
    ),
  ];
}

function rangeFaults({ side, pose, wrist }: PlacedHand): string[] {
  const check = (joint: string, angle: number, [low, high]: Range): string[] =>
    angle >= low - RANGE_SLACK_DEGREES && angle <= high + RANGE_SLACK_DEGREES
      ? []
      : [`${side} ${joint} is at ${Math.round(angle)}°, outside ${low}° to ${high}°`];
  return [
    ...DIGITS.flatMap((digit) =>
      Object.entries(RANGES[digit]).flatMap(([joint, range], index) =>
        check(`${digit} ${joint}`, pose[digit][index], range)
      )
    ),
    ...check('cup', pose.cup, CUP_RANGE),
    ...check('wrist bend', wrist.bend, WRIST_RANGES.bend),
    ...check('wrist lean', wrist.lean, WRIST_RANGES.lean),
  ];
}

function straightFaults(gesture: Gesture, { side, pose }: PlacedHand): string[] {
  const written = gesture[side];
  if (typeof written !== 'object') return [];
  return (written.straight ?? []).flatMap((finger) => {
    const [, knuckle, middle, end] = pose[finger];
    const bent = knuckle > STRAIGHT_DEGREES.knuckle || middle + end > STRAIGHT_DEGREES.beyond;
    return bent ? `${side} ${finger} is not straight` : [];
  });
}

function interlacingFaults({ interlaced = [] }: Gesture, { left, right }: PlacedHands): string[] {
  if (interlaced.length === 0) return [];
  if (!left || !right) return ['interlacing needs two hands'];
  const thumbward = add(left.frame.x, right.frame.x);
  const fingers = interlaced.map((name) => {
    const [side, finger] = name.split(' ') as [Side, Finger];
    const [own, other] = side === 'left' ? [left, right] : [right, left];
    const [base, , end] = own.digits[finger];
    return {
      name,
      level: dot(mix(base.from, base.to, 0.7), thumbward),
      crosses: pointToLocal(other.frame, end.to)[2] < 0,
    };
  });
  return fingers.flatMap(({ name, level, crosses }, index) => [
    ...(crosses ? [] : [`${name} does not cross to the back of the other hand`]),
    ...(index > 0 && level >= fingers[index - 1].level ? [`${name} is out of order`] : []),
  ]);
}

/** The ways in which these hands break the gesture's facts or a real hand's limits. */
export function faultsOf(gesture: Gesture, hands: PlacedHands): string[] {
  return [
    ...touchFaults(gesture, hands),
    ...Object.values(hands).flatMap((hand) => [
      ...rangeFaults(hand),
      ...straightFaults(gesture, hand),
    ]),
    ...interlacingFaults(gesture, hands),
  ];
}

/** What is still wrong once the gesture is solved. Empty when it is sound. */
export function gestureFaults(gesture: Gesture): string[] {
  return faultsOf(gesture, solveGesture(gesture));
}
