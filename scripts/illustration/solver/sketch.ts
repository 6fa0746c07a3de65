import { SIDES, type Side } from '../figure/bones';
import {
  LIMB_MOTIONS,
  SPINE_JOINTS,
  SPINE_MOTIONS,
  type BallJoint,
  type LimbMotion,
  type SpineJoint,
  type SpineMotion,
} from '../figure/joints';
import {
  ANGLE_COUNT,
  LIMB_SLOTS,
  SPINE_SLOTS,
  poseSkeleton,
  restingAngles,
  swingToward,
  type Angles,
} from '../figure/posing';
import { clamp, cross, degrees, dot, length, normalise, type Frame } from '../vector';
import type { Body } from './body';
import { across, vectorOf } from './direction';
import { bendGoals } from './facts';
import { sizeOfMiss, turnBetween, wish, type Goal } from './goal';
import { armOf, armWishes, legOf, legWishes } from './limbSketch';
import type { ArmSketch, LegSketch, Posture } from './posture';

/** Where the solver starts, and the goals that hold it near there. */
export interface Sketch {
  pelvis: Frame;
  angles: Angles;
  goals: Goal[];
}

const SHARES: Record<SpineJoint, Record<SpineMotion, number>> = {
  lowerBack: { bend: 0.37, twist: 0.16, side: 0.35 },
  midBack: { bend: 0.35, twist: 0.39, side: 0.35 },
  chest: { bend: 0.28, twist: 0.45, side: 0.3 },
  neck: { bend: 0.6, twist: 0.45, side: 0.6 },
  head: { bend: 0.4, twist: 0.55, side: 0.4 },
};

/** How firmly each angle keeps its starting value. Swings and hinges follow their directions. */
const STIFFNESS: Partial<Record<LimbMotion, number>> = {
  shrug: 0.16,
  shoulderReach: 0.13,
  shoulderTurn: 0.015,
  forearmTurn: 0.015,
  wristBend: 0.025,
  wristTilt: 0.06,
  hipTurn: 0.015,
  shinTurn: 0.07,
  anklePoint: 0.03,
  ankleRoll: 0.04,
  toeLift: 0.03,
};
const LOOSE = 0.004;
const UNSKETCHED = 0.06;
const TURNS = Array.from({ length: 17 }, (_, step) => step * 15 - 135);

function pelvisOf({ pelvis = { up: 'up', front: 'forward' } }: Posture): Frame {
  const y = vectorOf(pelvis.up);
  const front = across(vectorOf(pelvis.front), y);
  if (length(front) < 0.05) throw new Error("The pelvis's up and front lie along one line.");
  const z = normalise(front);
  return { origin: [0, 0, 0], x: cross(y, z), y, z };
}

function curveSpine({ spine, head }: Posture, angles: Angles, stiffness: Angles): void {
  for (const joint of SPINE_JOINTS) {
    const inNeck = joint === 'neck' || joint === 'head';
    for (const motion of SPINE_MOTIONS) {
      const slot = SPINE_SLOTS[joint][motion];
      const share = ((inNeck ? head : spine)?.[motion] ?? 0) * SHARES[joint][motion];
      angles[slot] = inNeck ? share : (spine?.[joint]?.[motion] ?? share);
      stiffness[slot] = !inNeck ? 0.25 : head?.gaze && motion !== 'side' ? 0.04 : 0.14;
    }
  }
}

/** Points the limb as sketched, then tries each turn of it and keeps the one that fits best. */
function aimLimb(
  sketch: Sketch,
  joint: BallJoint,
  side: Side,
  limb: ArmSketch | LegSketch,
  wishes: Goal[]
): void {
  const { pelvis, angles } = sketch;
  const at = LIMB_SLOTS[side];
  const isArm = joint === 'shoulder';
  const posed = (): Body => ({ angles, skeleton: poseSkeleton(pelvis, angles), flesh: [] });
  const parent = isArm ? posed().skeleton.trunk.chest : pelvis;
  let naturalTurn = 0;
  if (limb.upper) {
    const upper = vectorOf(limb.upper, side);
    const lower = vectorOf(limb.lower ?? limb.upper, side);
    [angles[at[`${joint}Raise`]], angles[at[`${joint}Spread`]]] = swingToward(
      joint,
      parent,
      side,
      upper
    );
    angles[at[isArm ? 'elbowBend' : 'kneeBend']] = Math.min(
      150,
      degrees(Math.acos(clamp(dot(upper, lower), -1, 1)))
    );
    // An arm rolls outward as it rises.
    if (isArm) naturalTurn = 28 * (1 + dot(upper, parent.y));
    if (!limb.lower) sketch.goals.push(...bendGoals(`${side} ${isArm ? 'elbow' : 'knee'}`, 0));
  }

  const turnSlot = at[`${joint}Turn`];
  const trials = TURNS.filter((turn) => isArm || turn >= -75).flatMap((turn) =>
    (isArm ? [0, -45, 45, -90, 90] : [0]).flatMap((twist) =>
      (isArm ? [0, -70] : [0]).map((wrist) => ({ turn, twist, wrist }))
    )
  );
  const apply = ({ turn, twist, wrist }: (typeof trials)[number]): void => {
    angles[turnSlot] = turn;
    if (isArm) [angles[at.forearmTurn], angles[at.wristBend]] = [twist, wrist];
  };
  const costs = trials.map((trial) => {
    apply(trial);
    const body = posed();
    const strain = 0.015 * Math.hypot(trial.turn - naturalTurn, trial.twist, trial.wrist);
    return Math.hypot(strain, ...wishes.map((goal) => goal.weight * sizeOfMiss(goal, body)));
  });
  apply(trials[costs.indexOf(Math.min(...costs))]);
  sketch.goals.push(...wishes);
}

export function sketchOf(posture: Posture): Sketch {
  const sketch: Sketch = { pelvis: pelvisOf(posture), angles: restingAngles(7), goals: [] };
  const { pelvis, angles, goals } = sketch;
  const stiffness = new Float64Array(ANGLE_COUNT);
  curveSpine(posture, angles, stiffness);

  for (const side of SIDES) {
    const [arm, leg, at] = [armOf(posture, side), legOf(posture, side), LIMB_SLOTS[side]];
    for (const motion of LIMB_MOTIONS) {
      const { upper } = /^(hip|knee)/.test(motion) ? leg : arm;
      stiffness[at[motion]] = STIFFNESS[motion] ?? (upper ? LOOSE : UNSKETCHED);
    }
    if (leg.point !== undefined)
      [angles[at.anklePoint], stiffness[at.anklePoint]] = [leg.point, 0.1];
    [angles[at.shrug], angles[at.shoulderReach]] = [arm.shrug ?? 0, arm.reach ?? 0];
    aimLimb(sketch, 'shoulder', side, arm, armWishes(arm, side));
    aimLimb(sketch, 'hip', side, leg, legWishes(leg, side));
  }

  if (posture.head?.gaze) {
    const gaze = vectorOf(posture.head.gaze);
    goals.push(wish(0.08, ({ skeleton }) => turnBetween(skeleton.trunk.head.z, gaze)));
  }
  goals.push(
    wish(0.16, ({ skeleton }) => turnBetween(skeleton.trunk.pelvis.y, pelvis.y)),
    wish(0.16, ({ skeleton }) => turnBetween(skeleton.trunk.pelvis.z, pelvis.z)),
    wish(1, (body) => {
      const strains: number[] = [];
      for (let slot = 0; slot < ANGLE_COUNT; slot++)
        strains.push((body.angles[slot] - angles[slot]) * stiffness[slot]);
      return strains;
    })
  );
  return sketch;
}
