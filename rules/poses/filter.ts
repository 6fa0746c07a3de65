import type { BodyArea, Condition, Difficulty, Family, Pose, PoseKind } from '@/types/pose';

import { ownCautionLevel } from './ownCautions';

export interface PoseFilter {
  difficulty: Difficulty | null;
  family: Family | null;
  bodyArea: BodyArea | null;
  favouritesOnly: boolean;
}

export const NO_FILTER: PoseFilter = {
  difficulty: null,
  family: null,
  bodyArea: null,
  favouritesOnly: false,
};

export interface Reader {
  favouriteIds: readonly string[];
  /** Poses to avoid with any of these are hidden. */
  hiddenFor: readonly Condition[];
}

export interface SortedMatches {
  shown: Pose[];
  hiddenByFilter: number;
  hiddenToAvoid: number;
  inOtherKind: number;
  isBestInOtherKind: boolean;
}

function passes(pose: Pose, filter: PoseFilter, favouriteIds: readonly string[]): boolean {
  const { difficulty, family, bodyArea, favouritesOnly } = filter;
  // Every mudra is in one family and works the hands, so those filters leave mudras alone.
  const isMudra = pose.kind === 'mudra';
  return (
    (difficulty === null || pose.difficulty === difficulty) &&
    (isMudra || family === null || pose.family === family) &&
    (isMudra || bodyArea === null || pose.bodyAreas.includes(bodyArea)) &&
    (!favouritesOnly || favouriteIds.includes(pose.id))
  );
}

/** Splits search matches into those to list, and counts of the rest by what hides them. */
export function sortMatches(
  matches: readonly Pose[],
  kind: PoseKind,
  filter: PoseFilter,
  { favouriteIds, hiddenFor }: Reader
): SortedMatches {
  const ofKind = matches.filter((pose) => pose.kind === kind);
  const allowed = ofKind.filter((pose) => ownCautionLevel(pose, hiddenFor) !== 'avoid');
  const shown = allowed.filter((pose) => passes(pose, filter, favouriteIds));
  return {
    shown,
    hiddenByFilter: allowed.length - shown.length,
    hiddenToAvoid: ofKind.length - allowed.length,
    inOtherKind: matches.length - ofKind.length,
    isBestInOtherKind: matches[0] !== ofKind[0],
  };
}
