import type { Pose } from '@/types/pose';

import { BREATH_MS, readingMs } from './pace';
import { writeScript, type Guidance, type SessionItem } from './script';

/** How long a session takes with a voice of the usual pace and no touch. */
export function estimateSeconds(
  items: readonly SessionItem[],
  findPose: (id: string) => Pose | undefined,
  guidance: Guidance
): number {
  const script = writeScript(items, findPose, guidance);
  const leftOut = script.filter(({ phase }) => phase === 'skip').map(({ item }) => item);
  return script
    .filter(({ item, phase }) => !leftOut.includes(item) || phase === 'intro' || phase === 'skip')
    .reduce(
      (total, { ms, line }) => total + Math.max(ms, line ? readingMs(line) + BREATH_MS : 0) / 1000,
      0
    );
}

export function formatMinutes(seconds: number): string {
  return `${seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0} min`;
}
