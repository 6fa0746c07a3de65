import { CONDITIONS, type Caution } from '@/types/pose';

import { MECHANICS } from './mechanics';
import type { Source } from './source';

type CautionSource = Pick<Source, 'mechanics' | 'advice' | 'cautions'>;

const isAvoid = (caution: Caution): boolean => caution.level === 'avoid';

/**
 * One caution for each condition, "avoid" first. The strictest wins; among equals, the source's own
 * caution wins, then the mechanic that is listed first.
 */
export function cautionsOf({
  mechanics = [],
  advice = {},
  cautions = [],
}: CautionSource): Caution[] {
  const all = [...cautions, ...mechanics.flatMap((mechanic) => MECHANICS[mechanic])];
  const merged = CONDITIONS.flatMap((condition) => {
    const matching = all.filter((caution) => caution.condition === condition);
    const strictest = matching.find(isAvoid) ?? matching[0];
    return strictest ? [{ ...strictest, advice: advice[condition] ?? strictest.advice }] : [];
  });
  return [...merged.filter(isAvoid), ...merged.filter((caution) => !isAvoid(caution))];
}
