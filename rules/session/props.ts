import { ownCautions } from '@/rules/poses/ownCautions';
import type { Condition, Pose } from '@/types/pose';

// With the word before it, so that the name of Chair Pose does not count.
const PROP =
  /\b(?:an?|the|on|or|two) (?:(?:folded|rolled|firm|sturdy|stable|thin) )?(chair|wall|block|strap|bolster|blanket|cushion|pillow)s?\b/g;

/** What the steps and the user's own cautions will call for, in order of first mention. */
export function propsNeeded(poses: readonly Pose[], conditions: readonly Condition[]): string[] {
  const words = poses.flatMap((pose) => {
    const own = ownCautions(pose, conditions);
    return own[0]?.level === 'avoid' ? [] : [...pose.steps, ...own.map(({ advice }) => advice)];
  });
  return [
    ...new Set(
      [
        ...words
          .join(' ')
          .replace(/as if[^.]*/g, '')
          .matchAll(PROP),
      ].map(([, prop]) => prop)
    ),
  ];
}
