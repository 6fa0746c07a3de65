import type { Pose } from '@/types/pose';

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

export function searchPoses(poses: readonly Pose[], query: string): readonly Pose[] {
  const wanted = fold(query);
  return poses.filter((pose) =>
    [pose.nameEnglish, pose.nameSanskrit, ...pose.aliases].some((name) =>
      fold(name).includes(wanted)
    )
  );
}
