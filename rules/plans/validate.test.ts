import { aDraft, MONDAY } from '@/tests/support/schedule';

import { validatePlan } from './validate';

const items = (count, holdSec = 30) => Array(count).fill({ poseId: 'cobra', holdSec });

test('no weekday gives "Pick at least one day" and nothing else', () => {
  const errors = validatePlan(aDraft({ weekdays: [], endDate: MONDAY }));
  expect(errors).toEqual({ weekdays: 'Pick at least one day' });
});

test('a range with none of the weekdays is refused with the reason', () => {
  expect(validatePlan(aDraft({ weekdays: [6, 7], endDate: '2027-01-08' }))).toEqual({
    endDate: 'None of the chosen days falls between the start and end dates',
  });
});

test.each([
  ['a name of 40 after trimming', { name: ` ${'a'.repeat(40)} ` }],
  ['a name of 40 emoji', { name: '🧘'.repeat(40) }],
  ['one day only', { endDate: MONDAY }],
  ['the same pose 30 times', { items: items(30) }],
  ['holds of 10 and 600', { items: [...items(1, 10), ...items(1, 600)] }],
])('accepts %s', (_, changes) => {
  expect(validatePlan(aDraft(changes))).toEqual({});
});

test.each([
  ['name', '   '],
  ['name', 'a'.repeat(41)],
  ['startDate', '2027-02-30'],
  ['endDate', '2027-01-03'],
  ['endDate', 'soon'],
  ['weekdays', [0]],
  ['reminderTime', '24:00'],
  ['items', []],
  ['items', items(31)],
  ['items', items(1, 9)],
  ['items', items(1, 601)],
  ['items', items(1, 10.5)],
  ['items', items(1, NaN)],
])('refuses a bad %s (%#)', (field, value) => {
  expect(Object.keys(validatePlan(aDraft({ [field]: value })))).toEqual([field]);
});
