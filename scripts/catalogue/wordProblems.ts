import { BODY_AREAS, CONDITIONS, DIFFICULTIES, type Pose } from '@/types/pose';

import { entryOf } from './entries';
import { MECHANICS } from './mechanics';
import type { Source } from './source';

const MAX_STEPS = 12;
const MAX_CUE_LENGTH = 80;
const HOLD_SEC = { min: 10, max: 600 };

const SIDE = /\b(left|right)\b/i;

type Ban = [pattern: RegExp, reason: string];

const BANS: Ban[] = [
  [/\b(un)?saf(e|er|est|ely|ety)\b/i, 'nothing here can promise that a pose is harmless'],
  [
    /\b(detox\w*|toxins?|cur(e[sd]?|ing)|heal(s|ed|ing)?|organs?|liver|kidneys?|thyroid|pancreas|spleen|glands?|digesti\w+|immun\w+|metabolism|hormon\w+)\b/i,
    'say what is stretched, strengthened or trained, with no claims about organs, detox or cures',
  ],
  [
    /\b(center(s|ed)?|practic(ed|ing)|color\w*|\w*meters?|stabiliz\w+|energiz\w+)\b/i,
    'use British spelling',
  ],
];

const TWO_SIDED_BANS: Ban[] = [
  [
    /\b(repeat \w+ the other|(on|do) the other side\b(?! of)|(switch|change|swap) sides)/i,
    'describe one side only, since the app leads the second',
  ],
  [
    /\bright[ -](angle[sd]?|away)\b/i,
    'the app swaps "left" and "right" for the second side, so use them only for sides',
  ],
];

function sentencesOf(entry: Pose): string[] {
  return [
    entry.imageDescription,
    ...entry.steps,
    entry.cue,
    ...entry.benefits,
    ...entry.mistakes,
    entry.easier.text,
    ...(entry.easier.imageAsset ? [entry.easier.imageDescription ?? ''] : []),
    ...entry.cautions.map((caution) => caution.advice),
  ];
}

function sentenceProblems(entry: Pose): string[] {
  const bans = entry.twoSided ? [...BANS, ...TWO_SIDED_BANS] : BANS;
  return sentencesOf(entry).flatMap((sentence) => [
    ...(/^[A-Z"].*[.?!]"?$/.test(sentence) ? [] : [`"${sentence}" is not written as a sentence`]),
    ...bans.flatMap(([pattern, reason]) => {
      const found = pattern.exec(sentence);
      return found ? [`"${found[0]}" in "${sentence}": ${reason}`] : [];
    }),
  ]);
}

function fieldProblems(entry: Pose): string[] {
  const { steps, aliases, defaultHoldSec, suggestedMaxHoldSec, suggestedMinutes = 1 } = entry;
  const isHold = (sec: number): boolean =>
    Number.isInteger(sec) && sec >= HOLD_SEC.min && sec <= HOLD_SEC.max;
  const rules: [holds: boolean, problem: string][] = [
    [/^[a-z0-9]+(-[a-z0-9]+)*$/.test(entry.id), 'the id must be lower-case words with hyphens'],
    [!entry.id.endsWith('-easier'), 'an id ending in "-easier" would clash with a picture name'],
    [entry.nameEnglish.trim() !== '', 'the English name is empty'],
    [/^[A-Z][A-Za-z -]+$/.test(entry.nameSanskrit), 'the Sanskrit name must be plain ASCII'],
    [aliases.every((alias) => alias === alias.toLowerCase()), 'aliases must be in lower case'],
    [new Set(aliases).size === aliases.length, 'an alias is listed twice'],
    [DIFFICULTIES.includes(entry.difficulty), `difficulty must be ${DIFFICULTIES.join(', ')}`],
    [
      entry.bodyAreas.length > 0 && entry.bodyAreas.every((area) => BODY_AREAS.includes(area)),
      `body areas must be one or more of ${BODY_AREAS.join(', ')}`,
    ],
    [steps.length >= 1 && steps.length <= MAX_STEPS, `there must be 1 to ${MAX_STEPS} steps`],
    [steps.some((step) => /breath/i.test(step)), 'no step says anything about the breath'],
    [!entry.twoSided || steps.some((step) => SIDE.test(step)), 'two-sided steps must name a side'],
    [entry.cue.length <= MAX_CUE_LENGTH, `the cue is over ${MAX_CUE_LENGTH} characters`],
    [entry.benefits.length > 0, 'there are no benefits'],
    [entry.mistakes.length > 0, 'there are no mistakes'],
    [
      isHold(defaultHoldSec) && isHold(suggestedMaxHoldSec),
      `holds must be whole seconds from ${HOLD_SEC.min} to ${HOLD_SEC.max}`,
    ],
    [defaultHoldSec <= suggestedMaxHoldSec, 'the default hold is over the suggested limit'],
    [suggestedMinutes > 0, 'the suggested minutes must be above zero'],
  ];
  return rules.filter(([holds]) => !holds).map(([, problem]) => problem);
}

function cautionProblems({ advice = {}, cautions = [] }: Source, entry: Pose): string[] {
  const unknown = cautions.filter(({ condition }) => !CONDITIONS.includes(condition));
  const overruled = cautions.filter(({ condition, level }) =>
    entry.cautions.some((merged) => merged.condition === condition && merged.level !== level)
  );
  const unused = Object.keys(advice).filter(
    (key) => !entry.cautions.some(({ condition }) => condition === key)
  );
  return [
    ...unknown.map(({ condition }) => `"${condition}" is not one of ${CONDITIONS.join(', ')}`),
    ...overruled.map(({ condition }) => `the mechanics already say to avoid with "${condition}"`),
    ...unused.map((key) => `no mechanic brings "${key}": move its advice to \`cautions\``),
  ];
}

/** What is wrong with one source's words, taken by themselves. */
export function wordProblems(source: Source): string[] {
  const unknown = (source.mechanics ?? []).filter((mechanic) => !(mechanic in MECHANICS));
  if (unknown.length > 0) return unknown.map((name) => `"${name}" is not in mechanics.ts`);
  const entry = entryOf(source);
  return [...fieldProblems(entry), ...sentenceProblems(entry), ...cautionProblems(source, entry)];
}
