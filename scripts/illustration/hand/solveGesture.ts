import { SIDES, type Side } from '../figure/bones';
import { type Residuals, minimise } from '../solver/leastSquares';
import { clamp, moved, turned } from '../vector';
import { CUP_RANGE, DIGITS, type HandPose, RANGES, type Range } from './anatomy';
import type { Gesture, GestureHand } from './gesture';
import { type PlacedHand, type PlacedHands, frameOf, mirrored, placeHand } from './placedHand';
import { CLEARANCE, GIVE, apartPairs, gapAt, gapsAt, giveAt, solidPairs } from './touch';

/** One number that the solver may change, and what a unit away from its start costs. */
interface Unknown {
  start: number;
  range: Range;
  cost: number;
}

/** Angles are in degrees and shifts in millimetres, so that one step size suits both. */
const COST = { angle: 0.02, straightAngle: 0.15, shift: 0.02, turn: 0.07, missedCm: 5 };
const NEARBY_CM = 1;
const STEPS = 60;
const ANYWHERE: Range = [-Infinity, Infinity];

function unknownsOf({ pose, straight = [] }: GestureHand): Unknown[] {
  const joints = DIGITS.flatMap((digit) =>
    Object.values(RANGES[digit]).map((range, index) => ({
      start: pose[digit][index],
      range,
      cost: straight.some((finger) => finger === digit) ? COST.straightAngle : COST.angle,
    }))
  );
  const placement = [COST.shift, COST.shift, COST.shift, COST.turn, COST.turn, COST.turn];
  return [
    ...joints,
    { start: pose.cup, range: CUP_RANGE, cost: COST.angle },
    ...placement.map((cost) => ({ start: 0, range: ANYWHERE, cost })),
  ];
}

/** Takes one hand's values off the front of the queue, in the order of `unknownsOf`. */
function takeHand(side: Side, hand: GestureHand, queue: number[]): PlacedHand {
  const angles = DIGITS.map((digit) => [digit, queue.splice(0, hand.pose[digit].length)]);
  const [cup, x, y, z, aboutX, aboutY, aboutZ] = queue.splice(0, 7);
  const pose: HandPose = { ...Object.fromEntries(angles), cup };
  const shifted = moved(frameOf(side, hand), [x / 10, y / 10, z / 10]);
  const frame = turned(turned(turned(shifted, 'x', aboutX), 'y', aboutY), 'z', aboutZ);
  return placeHand(side, pose, frame, hand.wrist);
}

/** The hands nearest to the written ones that meet the gesture's facts, or come closest. */
export function solveGesture(gesture: Gesture): PlacedHands {
  const written = SIDES.flatMap((side) => {
    const hand = gesture[side];
    return typeof hand === 'object' ? [{ side, hand }] : [];
  });
  if (written.length === 0) throw new Error('A gesture needs at least one written hand');
  const unknowns = written.flatMap(({ hand }) => unknownsOf(hand));
  const solid = solidPairs(gesture);
  const apart = apartPairs(gesture);

  function handsAt(values: Float64Array): PlacedHands {
    const queue = [...values];
    const hands: PlacedHands = {};
    for (const { side, hand } of written) hands[side] = takeHand(side, hand, queue);
    if (gesture.left === 'mirror' && hands.right) hands.left = mirrored(hands.right);
    return hands;
  }

  function missesNear(around: Float64Array): Residuals {
    const nearby = handsAt(around);
    const crowded = solid.filter((pair) => gapAt(nearby, pair) < NEARBY_CM);
    return (values) => {
      const hands = handsAt(values);
      const centimetres = [
        ...gesture.contacts.map((pair) => gapAt(hands, pair) + GIVE / 2),
        ...apart.map((pair) => Math.min(0, gapAt(hands, pair) - 2 * CLEARANCE)),
        ...crowded.flatMap((pair) =>
          gapsAt(hands, pair).map((gap) => Math.min(0, gap + giveAt(gesture, pair)))
        ),
      ];
      return [
        ...centimetres.map((miss) => miss * COST.missedCm),
        ...unknowns.map(({ start, cost }, index) => (values[index] - start) * cost),
        ...unknowns.map(({ range }, index) => values[index] - clamp(values[index], ...range)),
      ];
    };
  }

  const start = Float64Array.from(unknowns, (unknown) => unknown.start);
  return handsAt(minimise(start, missesNear, STEPS));
}
