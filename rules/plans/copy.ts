import type { Day, Plan, PlanDraft } from '@/types/plan';

import { draftOf } from './draft';
import { MAX_NAME_LENGTH } from './limits';
import { nameLength, validatePlan } from './validate';

// Hermes has no Intl.Segmenter. One symbol is a flag's two letters, or a character with its
// accents, skin tone and tags and whatever is joined to it.
const SYMBOL =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;
const COPY_SUFFIX = / copy(?: \d+)?$/;

function withSuffix(name: string, suffix: string): string {
  const symbols = [...(name.match(SYMBOL) ?? [])];
  const joined = (): string => `${symbols.join('').trim()} ${suffix}`.trim();
  while (nameLength(joined()) > MAX_NAME_LENGTH) symbols.pop();
  return joined();
}

/** "Morning copy", then "Morning copy 2". A long name loses whole symbols to make room. */
export function copyName(name: string, taken: readonly string[]): string {
  const stem = name.replace(COPY_SUFFIX, '');
  let candidate = withSuffix(stem, 'copy');
  for (let number = 2; taken.includes(candidate); number++) {
    candidate = withSuffix(stem, `copy ${number}`);
  }
  return candidate;
}

/** A copy starts no earlier than today, and drops an end date that would leave it no session. */
export function copyOfPlan(plan: Plan, plans: readonly Plan[], today: Day): PlanDraft {
  const taken = plans.map(({ name }) => name);
  const copy = {
    ...draftOf(plan),
    name: copyName(plan.name, taken),
    startDate: plan.startDate > today ? plan.startDate : today,
  };
  return validatePlan(copy).endDate ? { ...copy, endDate: null } : copy;
}
