import { MIN_HOLD_SEC } from '@/rules/plans/limits';
import { alternativesTo, ownCautions, ownHoldLimit } from '@/rules/poses/ownCautions';
import { STAND_INS } from '@/rules/poses/standIns';
import type { Condition, Family, Pose } from '@/types/pose';
import type { AdaptedItem, RoutineItem } from '@/types/routine';

const UPRIGHT: readonly Family[] = ['standing', 'balance', 'wall'];

/** Where a pose is done. A beginner finds each change of place an effort. */
export function placeOf({ family }: Pose): 'standing' | 'chair' | 'floor' {
  if (family === 'chair') return 'chair';
  return UPRIGHT.includes(family) ? 'standing' : 'floor';
}

function liesOnBack({ id, family }: Pose): boolean {
  if (id === 'legs-up-the-wall' || id === 'legs-on-chair') return true;
  return family === 'on-the-back' && id !== 'side-lying-rest';
}

/** Its steps hang the head, which the advice for blood pressure and the heart rules out. */
const isHeadDown = ({ cautions }: Pose): boolean =>
  cautions.some(({ condition, level }) => condition === 'glaucoma' && level === 'avoid');

/** Routines put poses on the back one after another, so in pregnancy even short ones add up. */
function reasonToSwap(pose: Pose, conditions: readonly Condition[]): Condition | undefined {
  const [caution] = ownCautions(pose, conditions);
  if (caution?.level === 'avoid') return caution.condition;
  if (isHeadDown(pose)) {
    const pressure = conditions.find((name) => name === 'high-blood-pressure' || name === 'heart');
    if (pressure) return pressure;
  }
  return conditions.includes('pregnancy') && liesOnBack(pose) ? 'pregnancy' : undefined;
}

function candidatesFor(pose: Pose, catalogue: readonly Pose[]): Pose[] {
  // A stand-in may itself need care: with several conditions, few floor poses have no caution.
  const alike = alternativesTo(pose, [], catalogue);
  return [
    ...(STAND_INS[pose.id] ?? []).flatMap((id) => alike.filter((other) => other.id === id)),
    ...alike.filter((other) => placeOf(other) === placeOf(pose)),
    ...alike,
  ];
}

/** Takes about as long as the pose it replaces, unless that is much more than its usual hold. */
function holdFor(standIn: Pose, pose: Pose, holdSec: number): number {
  const effort = holdSec / pose.defaultHoldSec;
  const usual = Math.ceil((standIn.defaultHoldSec * effort) / 5) * 5;
  return Math.max(MIN_HOLD_SEC, Math.min(holdSec, usual, standIn.suggestedMaxHoldSec));
}

/**
 * Swaps each pose that the user should avoid for one that is not yet in the sequence.
 * A pose that comes twice gets the same stand-in both times. A hold is shortened where the
 * user's caution asks for that.
 */
export function adapt(
  items: readonly RoutineItem[],
  conditions: readonly Condition[],
  catalogue: readonly Pose[]
): AdaptedItem[] {
  const taken = new Set(items.map(({ poseId }) => poseId));
  const standIns = new Map<string, Pose>();

  const adaptOne = (item: RoutineItem): AdaptedItem[] => {
    const pose = catalogue.find(({ id }) => id === item.poseId);
    if (!pose) return [];
    const condition = reasonToSwap(pose, conditions);
    if (!condition) return [{ ...item, pose }];
    const standIn =
      standIns.get(pose.id) ??
      candidatesFor(pose, catalogue).find(
        (other) => !taken.has(other.id) && !reasonToSwap(other, conditions)
      );
    if (!standIn) return [];
    taken.add(standIn.id);
    standIns.set(pose.id, standIn);
    const holdSec = holdFor(standIn, pose, item.holdSec);
    return [{ poseId: standIn.id, holdSec, pose: standIn, swap: { from: pose, condition } }];
  };
  // From the end, so that the closing rest has first choice.
  return [...items]
    .reverse()
    .flatMap(adaptOne)
    .reverse()
    .map((item) => ({
      ...item,
      holdSec: Math.min(item.holdSec, ownHoldLimit(item.pose, conditions)),
    }));
}
