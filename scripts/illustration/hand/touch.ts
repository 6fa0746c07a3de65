import { SIDES } from '../figure/bones';
import { gapBetween } from '../solver/gap';
import { DIGITS, FINGERS } from './anatomy';
import type { Gesture, Spot, SpotPair } from './gesture';
import { type PlacedHands, capsulesAt } from './placedHand';

/** Centimetres that soft flesh gives where two parts press together. */
export const GIVE = 0.25;
/** Interlaced fingers squeeze each other from both sides. */
const INTERLACED_GIVE = 0.5;
/** Centimetres of daylight between parts that must not touch. */
export const CLEARANCE = 0.3;

/** The gap between each capsule of one spot and each of the other; negative where they overlap. */
export function gapsAt(hands: PlacedHands, [first, second]: SpotPair): number[] {
  const others = capsulesAt(hands, second);
  return capsulesAt(hands, first).flatMap((one) => others.map((other) => gapBetween(one, other)));
}

export const gapAt = (hands: PlacedHands, pair: SpotPair): number =>
  Math.min(...gapsAt(hands, pair));

/** How deeply two parts may press into each other. */
export function giveAt({ interlaced = [] }: Gesture, pair: SpotPair): number {
  return pair.every((spot) => interlaced.some((name) => name === spot)) ? INTERLACED_GIVE : GIVE;
}

/** Every two parts that could pass through each other. */
export function solidPairs(gesture: Gesture): SpotPair[] {
  const sides = SIDES.filter((side) => gesture[side]);
  const withinHands = sides.flatMap((side) =>
    DIGITS.flatMap((digit, index): SpotPair[] => [
      [`${side} ${digit} end`, `${side} palm`],
      ...DIGITS.slice(index + 1).map((other): SpotPair => [`${side} ${digit}`, `${side} ${other}`]),
    ])
  );
  if (sides.length < 2) return withinHands;
  const parts = [...DIGITS, 'palm'] as const;
  return [
    ...withinHands,
    ...parts.flatMap((one) => parts.map((other): SpotPair => [`right ${one}`, `left ${other}`])),
  ];
}

/** The declared pairs, and each thumb's tip with the fingertips that it is not declared to touch. */
export function apartPairs(gesture: Gesture): SpotPair[] {
  const declared = (...digits: Spot[]): boolean =>
    gesture.contacts.some((pair) =>
      digits.every((digit) => pair.some((spot) => spot.startsWith(digit)))
    );
  // A mirrored hand has its twin's gaps.
  const sides = SIDES.filter((side) => typeof gesture[side] === 'object');
  const strays = sides.flatMap((side) =>
    FINGERS.filter((finger) => !declared(`${side} thumb`, `${side} ${finger}`)).map(
      (finger): SpotPair => [`${side} thumb tip`, `${side} ${finger} end`]
    )
  );
  return [...(gesture.apart ?? []), ...strays];
}
