import fc from 'fast-check';

import { addDays, momentOf } from '@/rules/days';
import { withoutPlan, withPlanActive, withPlanSaved } from '@/rules/plans/changes';
import { aDraft, dataWith, EVERY_DAY, marked, MONDAY } from '@/tests/support/schedule';
import { setTimeZone } from '@/tests/support/timeZone';

import { monthMarks } from './marks';
import { completedCount, findSession, sessionsOn } from './sessions';
import { withSessionStatus } from './status';

const edited = (data, changes, today) =>
  withPlanSaved(data, 'p0', aDraft(changes), momentOf(today));
const daysBefore = (data, today) => {
  const sessions = [];
  for (let day = MONDAY; day < today; day = addDays(day, 1)) sessions.push(sessionsOn(data, day));
  return sessions;
};

describe('the past', () => {
  test('survives new weekdays, a new name and a week of pause, which has no missed days', () => {
    const before = marked(dataWith({ weekdays: [1, 3] }), 'p0_2027-01-06', 'done', '2027-01-06');
    let data = edited(before, { weekdays: [2, 4], name: 'Evening' }, '2027-01-25');
    data = withPlanActive(data, 'p0', false, momentOf('2027-02-01'));
    data = withPlanActive(data, 'p0', true, momentOf('2027-02-08'));

    expect(daysBefore(data, '2027-01-25')).toEqual(daysBefore(before, '2027-01-25'));
    expect(sessionsOn(data, '2027-01-26')).toMatchObject([{ name: 'Evening' }]);
    expect(Object.keys(monthMarks(data, '2027-02', '2027-02-08'))[0]).toBe('2027-02-09');
  });

  test('survives any run of edits and pauses', () => {
    const step = fc.record({
      wait: fc.nat(5),
      active: fc.boolean(),
      changes: fc.record({
        name: fc.constantFrom('A', 'B'),
        weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
        startDate: fc.constantFrom('2026-12-01', MONDAY, '2027-01-20'),
      }),
    });
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        let [data, today] = [dataWith({}), MONDAY];
        for (const { wait, active, changes } of steps) {
          today = addDays(today, wait);
          const past = daysBefore(data, today);
          data = withPlanActive(edited(data, changes, today), 'p0', active, momentOf(today));
          expect(daysBefore(data, today)).toEqual(past);
        }
      }),
      { seed: 2 }
    );
  });

  test('has no missed days from before the plan existed', () => {
    const data = dataWith({ startDate: '2026-12-01' });
    expect(monthMarks(data, '2026-12', MONDAY)).toEqual({});
  });

  test('is not doubled by a flight west across midnight', () => {
    const takeOff = new Date('2027-01-06T01:00:00Z');
    let data = withPlanSaved(dataWith({}), 'p0', aDraft({ name: 'London' }), takeOff);
    setTimeZone('America/Los_Angeles');
    data = withPlanSaved(data, 'p0', aDraft({ name: 'California' }), takeOff);
    expect(sessionsOn(data, '2027-01-06')).toMatchObject([{ name: 'California' }]);
    expect(sessionsOn(data, MONDAY)).toMatchObject([{ name: 'Morning' }]);
  });
});

describe('a session', () => {
  const id = `p0_${MONDAY}`;
  const doneThenMoved = () =>
    edited(marked(dataWith({}), id, 'done', MONDAY), { weekdays: [2], name: 'New' }, MONDAY);

  test('once stored, keeps its name, time and count after the plan leaves its day', () => {
    expect(sessionsOn(doneThenMoved(), MONDAY)).toMatchObject([
      { status: 'done', name: 'Morning', time: '07:00', itemCount: 2 },
    ]);
  });

  test.each([MONDAY, '2027-01-09'])('does not vanish when undone on %s', (today) => {
    const data = marked(doneThenMoved(), id, 'pending', today);
    expect(findSession(data, id)).toMatchObject({ status: 'pending', completedAt: null });
  });

  test('in the future can be skipped and restored, but not done', () => {
    const friday = 'p0_2027-01-08';
    const skipped = marked(dataWith({}), friday, 'skipped', MONDAY);
    expect(findSession(skipped, friday).status).toBe('skipped');
    expect(marked(skipped, friday, 'pending', MONDAY)).toEqual(dataWith({}));
    expect(() => marked(skipped, friday, 'done', MONDAY)).toThrow('once its day arrives');
  });

  test('opened at 23:55 is credited to its own day, once', () => {
    const change = { sessionId: id, status: 'done', durationSec: 899.6 };
    const data = withSessionStatus(
      dataWith({ weekdays: EVERY_DAY }),
      change,
      momentOf('2027-01-05', '00:10')
    );
    expect(sessionsOn(data, MONDAY)).toMatchObject([{ status: 'done', durationSec: 900 }]);
    expect(sessionsOn(data, '2027-01-05')).toMatchObject([{ status: 'pending' }]);
    expect(marked(data, id, 'done', '2027-01-06')).toBe(data);
  });

  test.each(['', 'p0', 'p0_2027-01-05', 'p0_2027-02-30', 'gone_2027-01-04'])(
    '"%s" is not found',
    (bad) => {
      expect(findSession(dataWith({}), bad)).toBeUndefined();
      expect(() => marked(dataWith({}), bad, 'done', MONDAY)).toThrow('no longer on your calendar');
    }
  );

  test('is listed by time', () => {
    const sessions = sessionsOn(dataWith({ reminderTime: '19:00' }, {}), MONDAY);
    expect(sessions.map(({ time }) => time)).toEqual(['07:00', '19:00']);
  });
});

describe('dots', () => {
  test('fall on the chosen weekdays between the start and the end', () => {
    const data = dataWith({ startDate: '2027-01-06', endDate: '2027-01-11' });
    expect(monthMarks(data, '2027-01', '2027-01-08')).toEqual({
      '2027-01-06': 'missed',
      '2027-01-08': 'pending',
      '2027-01-11': 'pending',
    });
  });

  test.each([
    ['done', 'done', 'done'],
    ['done', 'skipped', 'done'],
    ['done', 'pending', 'pending'],
    ['skipped', 'pending', 'pending'],
    ['skipped', 'skipped', 'skipped'],
  ])('%s and %s make %s', (first, second, mark) => {
    let data = marked(dataWith({}, {}), `p0_${MONDAY}`, first, MONDAY);
    data = marked(data, `p1_${MONDAY}`, second, MONDAY);
    expect(monthMarks(data, '2027-01', MONDAY)[MONDAY]).toBe(mark);
  });

  test('read no other month of history', () => {
    const read = new Set();
    const history = new Proxy(
      {},
      { get: (_, key) => void read.add(key), ownKeys: () => (read.add('all'), []) }
    );
    monthMarks({ ...dataWith({}), history }, '2027-03', MONDAY);
    expect([...read]).toEqual(['2027-03']);
  });

  test('and history leave with their plan alone', () => {
    let data = dataWith({}, { weekdays: [2], endDate: '2027-01-05' });
    for (const id of ['p0_2027-01-04', 'p0_2027-02-01', 'p1_2027-01-05']) {
      data = marked(data, id, 'done', '2027-02-02');
    }
    data = marked(data, 'p0_2027-01-06', 'skipped', '2027-02-02');
    expect(completedCount(data, 'p0')).toBe(2);

    data = withoutPlan(data, 'p0');
    expect(monthMarks(data, '2027-01', '2027-02-02')).toEqual({ '2027-01-05': 'done' });
    expect(Object.keys(data.history)).toEqual(['2027-01']);
  });
});
