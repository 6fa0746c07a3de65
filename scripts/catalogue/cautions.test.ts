import fc from 'fast-check';

import { cautionsOf } from './cautions';
import { MECHANICS } from './mechanics';

const summary = (source) =>
  cautionsOf(source)
    .map(({ condition, level }) => (level === 'avoid' ? `${condition}!` : condition))
    .sort()
    .join(' ');

// "!" marks avoid. The rest are modify.
const EXPECTED = {
  'head-below-heart': 'glaucoma! heart high-blood-pressure',
  'mild-inversion': 'glaucoma heart high-blood-pressure',
  'full-inversion': 'glaucoma! heart! high-blood-pressure! pregnancy!',
  'weight-on-head-or-neck': 'neck! osteoporosis!',
  'neck-bent-hard': 'neck osteoporosis',
  'neck-turned-or-tipped': 'neck',
  'weight-on-hands': 'shoulder wrist',
  'full-weight-on-hands': 'shoulder! wrist!',
  'weight-on-forearms': 'shoulder',
  'wrists-bent-back': 'wrist',
  'arms-overhead': 'shoulder',
  'arms-bound': 'shoulder',
  'arms-loaded-overhead': 'shoulder!',
  kneeling: 'ankle knee',
  'loaded-knee-bend': 'ankle knee',
  'deep-knee-bend': 'ankle knee!',
  'knee-folded': 'knee',
  'knees-out': 'hip knee',
  'lotus-legs': 'ankle! hip! knee!',
  'gentle-rounding': 'lower-back osteoporosis',
  'rounded-forward-fold': 'lower-back osteoporosis! pregnancy',
  'gentle-twist': 'lower-back osteoporosis pregnancy',
  'deep-twist': 'lower-back osteoporosis!',
  'closed-twist': 'hernia! pregnancy!',
  'side-bend': 'lower-back osteoporosis',
  'gentle-backbend': 'lower-back',
  'deep-backbend': 'heart hernia! high-blood-pressure! lower-back! osteoporosis! pregnancy!',
  'lying-on-belly': 'hernia! pregnancy!',
  'strong-abdominal-work': 'hernia! pregnancy!',
  straining: 'glaucoma! heart! high-blood-pressure!',
  'lying-on-back': 'pregnancy',
  'deep-hip-bend': 'hip',
  'extreme-hip-range': 'hip! pregnancy',
  'one-leg-balance': 'ankle balance pregnancy',
  'unsteady-stance': 'balance pregnancy',
  'risk-of-fall': 'balance! osteoporosis! pregnancy!',
};

test.each(Object.keys(MECHANICS))('%s gives its conditions', (mechanic) => {
  expect(summary({ mechanics: [mechanic] })).toBe(EXPECTED[mechanic]);
});

test('any mix of mechanics gives each condition once, at its strictest, avoids first', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(Object.keys(MECHANICS)), (mechanics) => {
      const all = mechanics.flatMap((mechanic) => MECHANICS[mechanic]);
      const merged = cautionsOf({ mechanics });
      const conditions = (list) => list.map(({ condition }) => condition).sort();
      const avoided = (list) => conditions(list.filter(({ level }) => level === 'avoid'));
      expect(conditions(merged)).toEqual([...new Set(conditions(all))]);
      expect(avoided(merged)).toEqual([...new Set(avoided(all))]);
      const levels = merged.map(({ level }) => level);
      expect(levels).toEqual([...levels].sort());
    }),
    { seed: 1 }
  );
});

test("a source's advice replaces the words and keeps the level", () => {
  const [knee] = cautionsOf({ mechanics: ['deep-knee-bend'], advice: { knee: 'Use a chair.' } });
  expect(knee).toEqual({ condition: 'knee', level: 'avoid', advice: 'Use a chair.' });
});

test('a source can add a condition or tighten one, but not loosen one', () => {
  const own = (condition, level) => ({ condition, level, advice: 'Use a chair.' });
  const cautions = [own('neck', 'modify'), own('ankle', 'avoid'), own('knee', 'modify')];
  expect(summary({ mechanics: ['deep-knee-bend'], cautions })).toBe('ankle! knee! neck');
});
