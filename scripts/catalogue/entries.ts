import { CONDITION_NAMES } from '@/rules/conditions';
import { DIFFICULTIES, type EasierVersion, type Pose } from '@/types/pose';

import { cautionsOf } from './cautions';
import { easierName, largePath } from './paths';
import { isMudra, type Source } from './source';

function easierOf({ id, easier }: Source): EasierVersion {
  return {
    text: easier.text,
    ...(easier.poseId !== undefined && { poseId: easier.poseId }),
    ...('posture' in easier && {
      imageAsset: largePath(easierName(id)),
      imageDescription: easier.imageDescription,
    }),
  };
}

/** A source as the app reads it. */
export function entryOf(source: Source): Pose {
  const cautions = cautionsOf(source);
  const pose = isMudra(source) ? null : source;
  return {
    id: source.id,
    kind: pose ? 'pose' : 'mudra',
    nameSanskrit: source.nameSanskrit,
    nameEnglish: source.nameEnglish,
    aliases: source.aliases,
    imageAsset: largePath(source.id),
    imageDescription: source.imageDescription,
    difficulty: source.difficulty,
    family: pose?.family ?? 'hands',
    bodyAreas: source.bodyAreas,
    twoSided: pose?.twoSided ?? false,
    steps: source.steps,
    cue: source.cue,
    benefits: source.benefits,
    mistakes: source.mistakes,
    easier: easierOf(source),
    startsFrom: pose?.startsFrom ?? null,
    counterPose: pose?.counterPose ?? null,
    cautions,
    contraindications: cautions.map(({ condition }) => CONDITION_NAMES[condition]),
    defaultHoldSec: source.defaultHoldSec,
    suggestedMaxHoldSec: source.suggestedMaxHoldSec,
    ...(isMudra(source) && { suggestedMinutes: source.suggestedMinutes }),
  };
}

/** Beginner first, then by English name. */
export function catalogueOf(sources: Source[]): Pose[] {
  const rank = (entry: Pose): number => DIFFICULTIES.indexOf(entry.difficulty);
  return sources
    .map(entryOf)
    .sort((a, b) => rank(a) - rank(b) || a.nameEnglish.localeCompare(b.nameEnglish, 'en'));
}
