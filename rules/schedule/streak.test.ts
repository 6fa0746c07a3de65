import fc from 'fast-check';

import { addDays, momentOf } from '@/rules/days';
import { withPlanActive } from '@/rules/plans/changes';
import { dataWith, EVERY_DAY, marked, MONDAY } from '@/tests/support/schedule';
import { doneSession, withSession } from '@/tests/support/storedData';

import { streakOf } from './streak';

const day = (offset) => addDays(MONDAY, offset);
const mark = (data, status, ...offsets) =>
  offsets.reduce((next, offset) => marked(next, `p0_${day(offset)}`, status, day(offset)), data);
const range = (length) => Array.from({ length }, (_, index) => index);

test('rest days, a skip, a pause and a today still to do leave the streak whole', () => {
  let data = mark(mark(dataWith({}), 'done', 0, 4), 'skipped', 2);
  data = withPlanActive(data, 'p0', false, momentOf(day(5)));
  data = withPlanActive(data, 'p0', true, momentOf(day(70)));
  expect(streakOf(data, day(70)).days).toBe(2);
  expect(streakOf(mark(data, 'done', 70), day(70)).days).toBe(3);
});

test('a missed day breaks it, and ticking that day mends it', () => {
  const data = mark(dataWith({}), 'done', 0);
  expect(streakOf(data, day(2)).days).toBe(1);
  expect(streakOf(data, day(3)).days).toBe(0);
  expect(streakOf(mark(data, 'done', 2), day(3)).days).toBe(2);
});

test('any practice keeps a day, also outside a plan, and a day counts once', () => {
  const data = [0, 1, 2].reduce(
    (next, offset) => withSession(next, doneSession('routine-back', day(offset))),
    mark(dataWith({}), 'done', 0)
  );
  expect(streakOf(data, day(3)).days).toBe(3);
});

test('a limit on months is reported, and a tick reads no earlier month again', () => {
  const data = mark(dataWith({ weekdays: EVERY_DAY }), 'done', ...range(70));
  const ownKeys = jest.fn(Reflect.ownKeys);
  data.history['2027-01'] = new Proxy(data.history['2027-01'], { ownKeys });
  expect(streakOf(data, day(70), 2)).toEqual({ days: 42, complete: false });
  expect(ownKeys).toHaveBeenCalledTimes(0);
  expect(streakOf(data, day(70))).toEqual({ days: 70, complete: true });
  expect(streakOf(mark(data, 'done', 70), day(70)).days).toBe(71);
  expect(ownKeys).toHaveBeenCalledTimes(1);
});

test('it is the number of done days since the last missed one', () => {
  const statuses = fc.constantFrom('done', 'done', 'done', 'skipped', 'skipped', 'pending');
  fc.assert(
    fc.property(fc.array(statuses, { maxLength: 70, size: 'max' }), (days) => {
      const data = days.reduce(
        (next, status, offset) => mark(next, status, offset),
        dataWith({ weekdays: EVERY_DAY })
      );
      const sinceMiss = days.slice(days.lastIndexOf('pending') + 1);
      const expected = sinceMiss.filter((status) => status === 'done').length;
      expect(streakOf(data, day(days.length)).days).toBe(expected);
    }),
    { seed: 1, numRuns: 50 }
  );
});
