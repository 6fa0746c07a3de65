import type { Difficulty, Pose } from '@/types/pose';

export interface PoseFilter {
  difficulty: Difficulty | null;
  favouritesOnly: boolean;
}

export const NO_FILTER: PoseFilter = { difficulty: null, favouritesOnly: false };

export function passesFilter(pose: Pose, filter: PoseFilter, favouriteIds: Set<string>): boolean {
  return (
    (filter.difficulty === null || pose.difficulty === filter.difficulty) &&
    (!filter.favouritesOnly || favouriteIds.has(pose.id))
  );
}
