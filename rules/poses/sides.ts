import type { Pose } from '@/types/pose';

export type Side = 'left' | 'right';

const OPPOSITES = { left: 'right', right: 'left', Left: 'Right', Right: 'Left' };

const swapSides = (text: string): string =>
  text.replace(/\b([Ll]eft|[Rr]ight)\b/g, (side) => OPPOSITES[side as keyof typeof OPPOSITES]);

/** The side that a two-sided pose's steps and picture show. */
export function firstSide(pose: Pose): Side {
  return /\b(left|right)\b/.exec(pose.steps.join(' ').toLowerCase())?.[1] === 'left'
    ? 'left'
    : 'right';
}

/** The pose's words for its second side. Cautions stay: "lie on your left side" has no mirror. */
export function onSecondSide(pose: Pose): Pose {
  const { easier } = pose;
  return {
    ...pose,
    steps: pose.steps.map(swapSides),
    cue: swapSides(pose.cue),
    mistakes: pose.mistakes.map(swapSides),
    imageDescription: swapSides(pose.imageDescription),
    easier: {
      ...easier,
      text: swapSides(easier.text),
      imageDescription: easier.imageDescription && swapSides(easier.imageDescription),
    },
  };
}
