import type { Vec3 } from '../vector';
import type { Bone } from './body';

/** A named place on the body, given for the left side in the frame of its first bone. */
export interface SpotShape {
  bones: Bone[];
  /** A point inside the flesh. */
  core: Vec3;
  /** Flesh within this distance of the core is what rests and touches. */
  reach: number;
  /** For a patch of skin: the way from the core to it. */
  out?: Vec3;
  /** Lies flat on whatever it rests on or touches. */
  flat?: boolean;
}

const FRONT: Vec3 = [0, 0, 1];
const BACK: Vec3 = [0, 0, -1];
const INNER: Vec3 = [-1, 0, 0];
const OUTER: Vec3 = [1, 0, 0];
const TOP: Vec3 = [0, 1, 0];
const UNDER: Vec3 = [0, -1, 0];

const joint = (bones: Bone[], reach = 1, core: Vec3 = [0, 0, 0]): SpotShape => ({
  bones,
  core,
  reach,
});
const part = (bones: Bone[], core: Vec3): SpotShape => ({ bones, core, reach: Infinity });
const skin = (bone: Bone, core: Vec3, out: Vec3, reach = 12): SpotShape => ({
  bones: [bone],
  core,
  out,
  reach,
});

export const TRUNK_SPOTS = {
  hips: part(['pelvis'], [0, 0, 0]),
  shoulders: joint(['chest'], 10, [0, 15, 0]),
  trunk: part(['midBack', 'pelvis', 'lowerBack', 'chest'], [0, 4, 0]),
  head: part(['head'], [0, 8, 1]),
  seat: skin('pelvis', [0, -1, -3], UNDER),
  sacrum: skin('pelvis', [0, 1, -2], BACK),
  'front of pelvis': skin('pelvis', [0, 1, 0], FRONT),
  belly: { ...skin('lowerBack', [0, 4, 0], FRONT), bones: ['lowerBack', 'midBack'] },
  'lower back': { ...skin('lowerBack', [0, 4, 0], BACK), bones: ['lowerBack', 'midBack'] },
  chest: skin('chest', [0, 4, 0], FRONT),
  'upper back': skin('chest', [0, 8, 0], BACK),
  forehead: skin('head', [0, 11, 2], [0, 0.3, 1], 4),
  crown: skin('head', [0, 10, 1], TOP, 4),
  'back of head': skin('head', [0, 10, 0], BACK, 4),
  chin: skin('head', [0, -0.6, 7], [0, -0.5, 1], 2),
} satisfies Record<string, SpotShape>;

export const PAIRED_SPOTS = {
  shoulder: joint(['upperArm']),
  elbow: joint(['forearm']),
  wrist: joint(['forearm'], 1, [0, -25.5, 0]),
  hip: joint(['thigh']),
  knee: joint(['shin']),
  ankle: joint(['foot']),
  'upper arm': part(['upperArm'], [0, -15, 0]),
  forearm: part(['forearm'], [0, -12, 0]),
  hand: part(['hand'], [0, -7, 0]),
  thigh: part(['thigh'], [0, -21, 0]),
  shin: part(['shin'], [0, -20, 0]),
  foot: part(['foot', 'toes'], [0, -4, 6]),
  toes: part(['toes'], [0, 0, 2.5]),
  heel: joint(['foot'], 1, [0, -4.2, -2.2]),
  'big toe': joint(['toes'], 1.5, [-2.4, -0.6, 4.5]),
  fingertips: joint(['hand'], 0, [-3, -20, 0]),
  palm: { ...skin('hand', [0, -6, 1.5], INNER, 5), flat: true },
  'back of hand': { ...skin('hand', [0, -6, 1.5], OUTER, 5), flat: true },
  sole: { ...skin('foot', [0.5, -4.8, 5], UNDER), flat: true },
  'ball of foot': { ...skin('toes', [-2.3, -0.3, 0.4], UNDER, 6), flat: true },
  'top of foot': { ...skin('foot', [-0.5, -3.5, 7], TOP, 14), bones: ['foot', 'toes'] },
  'inner foot': skin('foot', [-0.5, -4, 7], INNER),
  'outer foot': skin('foot', [1, -5, 6], OUTER),
  'front of thigh': skin('thigh', [0, -24, 0], FRONT, 15),
  'back of thigh': skin('thigh', [0, -24, 0], BACK, 15),
  'inner thigh': skin('thigh', [0, -16, 0], INNER, 15),
  'outer thigh': skin('thigh', [0, -24, 0], OUTER, 15),
  'top of knee': skin('thigh', [0, -38, 0], FRONT, 6),
  'outer knee': skin('thigh', [0, -39, 0], OUTER, 6),
  'inner knee': skin('thigh', [0, -39, 0], INNER, 6),
  'front of shin': skin('shin', [0, -15, 0], FRONT),
  calf: skin('shin', [0, -14, 0], BACK),
  'inner calf': skin('shin', [0, -18, 0], INNER),
  'back of arm': skin('upperArm', [0, -17, 0], BACK),
  waist: skin('lowerBack', [5, 2, 0], OUTER),
  buttock: skin('pelvis', [6, 3, -3], BACK, 8),
  ear: skin('head', [0, 8, 1], OUTER, 5),
} satisfies Record<string, SpotShape>;

export type TrunkSpot = keyof typeof TRUNK_SPOTS;
export type PairedSpot = keyof typeof PAIRED_SPOTS;

/** Parts that rest along their length, and so on both of their ends. */
export const RESTING_ENDS: Partial<Record<string, PairedSpot[]>> = {
  forearm: ['elbow', 'wrist'],
  shin: ['knee', 'top of foot'],
};
