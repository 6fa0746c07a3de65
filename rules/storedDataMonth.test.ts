import fc from 'fast-check';

import { doneSession } from '@/tests/support/storedData';

import { packMonth, unpackMonth, unpackMonthOnUse } from './storedDataMonth';

const session = fc
  .record({
    planId: fc.constantFrom('a', 'b_c'),
    date: fc.integer({ min: 1, max: 31 }).map((day) => `2026-03-${`${day}`.padStart(2, '0')}`),
    status: fc.constantFrom('pending', 'done', 'skipped'),
    completedAt: fc.oneof(
      fc.constantFrom(null, '2026-03-01T07:00:00Z', '2026-03-01T07:00:00.000+02:00'),
      fc.integer({ min: 0, max: 4e12 }).map((time) => new Date(time).toISOString())
    ),
    name: fc.oneof(fc.constant('Morning'), fc.string({ unit: 'binary' })),
    time: fc.constantFrom('00:00', '23:59'),
    itemCount: fc.integer({ min: 1, max: 2 }),
    durationSec: fc.nat(),
  })
  .map((fields) => ({ ...fields, id: `${fields.planId}_${fields.date}` }));

test('any month comes back exactly as it was packed', () => {
  fc.assert(
    fc.property(fc.array(session, { maxLength: 40 }), (list) => {
      const sessions = Object.fromEntries(list.map((each) => [each.id, each]));
      expect(unpackMonth('2026-03', packMonth('2026-03', sessions))).toEqual(sessions);
    }),
    { seed: 1 }
  );
});

describe('the packed form', () => {
  const packed = '[["a","Morning stretch 🌅","07:00",1,[[2,1,25954567,600]]]]';
  const sessions = { 'a_2026-03-02': doneSession('a', '2026-03-02') };

  test('does not drift', () => {
    expect(packMonth('2026-03', sessions)).toBe(packed);
  });

  test.each([
    ['index', (month) => month['a_2026-03-02']],
    ['in', (month) => 'a_2026-03-02' in month],
    ['spread', (month) => ({ ...month })],
    ['values', Object.values],
    ['freeze', (month) => Object.keys(Object.freeze(month))],
    ['JSON', JSON.stringify],
  ])('unpacked on use acts as a plain object under %s', (_, look) => {
    expect(look(unpackMonthOnUse('2026-03', packed))).toEqual(look({ ...sessions }));
  });

  test('of the wrong shape throws at every look and never passes for an empty month', () => {
    const month = unpackMonthOnUse('2026-03', '[["a"]]');
    expect(() => Object.keys(month)).toThrow();
    expect(() => ({ ...month })).toThrow();
  });
});
