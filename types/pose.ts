export const DIFFICULTIES = ['beginner', 'intermediate', 'advanced'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export type PoseKind = 'pose' | 'mudra';

export const FAMILIES = [
  'standing',
  'balance',
  'seated',
  'kneeling',
  'on-the-back',
  'on-the-front',
  'arm-support',
  'inversion',
  'chair',
  'wall',
  'hands',
] as const;
export type Family = (typeof FAMILIES)[number];

export const BODY_AREAS = [
  'neck',
  'shoulders',
  'arms',
  'hands',
  'chest',
  'back',
  'core',
  'hips',
  'thighs',
  'hamstrings',
  'feet',
  'whole-body',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const CONDITIONS = [
  'knee',
  'lower-back',
  'hip',
  'ankle',
  'wrist',
  'shoulder',
  'neck',
  'balance',
  'high-blood-pressure',
  'heart',
  'glaucoma',
  'osteoporosis',
  'hernia',
  'pregnancy',
] as const;
export type Condition = (typeof CONDITIONS)[number];

export interface Caution {
  condition: Condition;
  level: 'avoid' | 'modify';
  /** What to do instead, as a sentence that works when spoken. */
  advice: string;
}

export interface EasierVersion {
  text: string;
  /** Another entry that is the easier version. */
  poseId?: string;
  /** The easier version's own picture, as a path from the project's root. */
  imageAsset?: string;
  imageDescription?: string;
}

export interface Pose {
  /** Permanent: plans and favourites store it. */
  id: string;
  kind: PoseKind;
  nameSanskrit: string;
  nameEnglish: string;
  aliases: string[];
  /** A path from the project's root. */
  imageAsset: string;
  imageDescription: string;
  difficulty: Difficulty;
  family: Family;
  bodyAreas: BodyArea[];
  /** Steps and picture show the first side; the second side is their mirror. */
  twoSided: boolean;
  steps: string[];
  cue: string;
  benefits: string[];
  mistakes: string[];
  easier: EasierVersion;
  startsFrom: string | null;
  counterPose: string | null;
  cautions: Caution[];
  /** Derived from `cautions`: one condition name each. */
  contraindications: string[];
  defaultHoldSec: number;
  suggestedMaxHoldSec: number;
  /** Mudras only. */
  suggestedMinutes?: number;
}
