import fc from 'fast-check';

import { aDraft } from '@/tests/support/schedule';
import type { Plan } from '@/types/plan';

import { copyName, copyOfPlan } from './copy';
import { nameLength } from './validate';

test('copies are numbered past the names in use', () => {
  expect(copyName('Morning', ['Morning'])).toBe('Morning copy');
  expect(copyName('Morning copy', ['Morning', 'Morning copy'])).toBe('Morning copy 2');
});

test('a name keeps as many whole symbols as fit in 40 characters', () => {
  const symbol = fc.constantFrom('a', 'e\u0301', '🧘', '🧘🏽‍♀️', '👨‍👩‍👧', '🇮🇳', '1️⃣', '🏴󠁧󠁢󠁷󠁬󠁳󠁿');
  const keepsWholeSymbols = (symbols: string[]) => {
    const longest = symbols
      .map((_, index) => `${symbols.slice(0, index + 1).join('')} copy`)
      .filter((name) => nameLength(name) <= 40)
      .pop();
    expect(copyName(symbols.join(''), [])).toBe(longest);
  };
  const names = fc.array(symbol, { minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(fc.property(names, keepsWholeSymbols), { seed: 4 });
});

test.each([
  ['2027-01-04', '2027-03-01', '2027-02-02', '2027-03-01'],
  ['2027-01-04', '2027-01-31', '2027-02-02', null],
  ['2027-01-04', '2027-02-02', '2027-02-02', null],
  ['2027-04-05', '2027-04-30', '2027-04-05', '2027-04-30'],
])(
  'on Tuesday 2 February, a copy of %s to %s runs from %s to %s',
  (from, to, startDate, endDate) => {
    const plan = aDraft({ startDate: from, endDate: to }) as Plan;
    expect(copyOfPlan(plan, [plan], '2027-02-02')).toMatchObject({ startDate, endDate });
  }
);
