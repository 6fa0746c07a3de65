import type { Gesture } from '@/scripts/illustration/hand/gesture';
import type { Posture } from '@/scripts/illustration/solver/posture';
import type { BodyArea, Caution, Condition, Difficulty, Family } from '@/types/pose';

import type { Mechanic } from './mechanics';

interface Words {
  /** Permanent, and the same as the file's name. */
  id: string;
  nameEnglish: string;
  /** Plain ASCII, as classes spell it. */
  nameSanskrit: string;
  /** Other names and spellings that a beginner may type, in lower case. */
  aliases: string[];
  difficulty: Difficulty;
  bodyAreas: BodyArea[];
  /** What the picture shows, for someone who cannot see it. */
  imageDescription: string;
  /** How to get in, where the breath goes and how to come out, in words that work when spoken. */
  steps: string[];
  /** One short line, spoken during the hold. */
  cue: string;
  benefits: string[];
  mistakes: string[];
  /** Per side, for a two-sided pose. */
  defaultHoldSec: number;
  suggestedMaxHoldSec: number;
  /** Replaces the general advice for a condition that the mechanics bring. The level stays. */
  advice?: Partial<Record<Condition, string>>;
  /** Adds a condition that the mechanics do not bring, or makes one stricter. */
  cautions?: Caution[];
}

interface EasierWords {
  text: string;
  /** Another entry that is the easier version. */
  poseId?: string;
}

interface EasierPicture {
  posture: Posture;
  imageDescription: string;
}

/** The default export of `poses/<family>/<id>.ts`. */
export interface PoseSource extends Words {
  family: Exclude<Family, 'hands'>;
  /** Steps and picture show one named side. The app mirrors both for the second. */
  twoSided: boolean;
  /** What the pose asks of the body. Its cautions follow from these. */
  mechanics: Mechanic[];
  easier: EasierWords | (EasierWords & EasierPicture);
  startsFrom: string | null;
  counterPose: string | null;
  posture: Posture;
}

/** The default export of `mudras/<id>.ts`. */
export interface MudraSource extends Words {
  mechanics?: Mechanic[];
  easier: EasierWords;
  suggestedMinutes: number;
  gesture: Gesture;
}

export type Source = PoseSource | MudraSource;

export function isMudra(source: Source): source is MudraSource {
  return 'gesture' in source;
}
