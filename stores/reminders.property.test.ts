import fc from 'fast-check';

import { addDays, dayOf, momentOf } from '@/rules/days';
import { planIdsOf } from '@/rules/reminders/ids';
import { KEEP_COMING_TEXT } from '@/rules/reminders/wanted';
import { sessionsOn } from '@/rules/schedule/sessions';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { fakeNotifications as phone } from '@/tests/fakes/notifications';
import { resetStores } from '@/tests/setup/zustand';
import { aDraft, EVERY_DAY, ZONES } from '@/tests/support/schedule';
import { setTimeZone } from '@/tests/support/timeZone';

import { deletePlan, savePlan, setPlanActive } from './plans';
import { syncReminders, useReminders } from './reminders';
import { setSessionStatus } from './sessions';
import { changeUserData, loadUserData, useUserData } from './userData';

const DAYS_CHECKED = 45;
const data = () => useUserData.getState().data;
const fromToday = (days) => addDays(dayOf(new Date()), days);
const mostly = fc.constantFrom(true, true, true, false);
const restart = () => (resetStores(), loadUserData());

const planFields = fc.record({
  name: fc.constantFrom('Calm', 'Strong'),
  weekdays: fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY, { minLength: 1 })),
  reminderTime: fc.oneof(
    fc.constantFrom('00:00', '02:30', '07:00', '23:30'),
    fc.integer({ min: 10, max: 59 }).map((minute) => `18:${minute}`)
  ),
  reminderOn: mostly,
  startsIn: fc.constantFrom(-9, 0, 0, 1, 5, 8, 30),
  lasts: fc.constantFrom(null, null, null, 6, 20, 200),
});

const save = (index, { startsIn, lasts, ...fields }) => {
  const dates = { startDate: fromToday(startsIn), endDate: lasts && fromToday(startsIn + lasts) };
  return savePlan(`p${index}`, aDraft({ ...fields, ...dates }));
};

const actions = {
  save: [fc.tuple(fc.nat(19), planFields), save],
  remove: [fc.tuple(fc.nat(19)), (index) => deletePlan(`p${index}`)],
  setActive: [
    fc.tuple(fc.nat(19), fc.boolean()),
    (index, active) => {
      const plan = data().plans[index % data().plans.length];
      return plan && setPlanActive(plan.id, active);
    },
  ],
  mark: [
    fc.tuple(fc.constantFrom(0, 0, 1, 7, 9), fc.constantFrom('done', 'skipped', 'pending')),
    (days, status) => {
      const [session] = sessionsOn(data(), fromToday(status === 'done' ? 0 : days));
      return session && setSessionStatus(session.id, status);
    },
  ],
  switchAll: [
    fc.tuple(mostly),
    (notificationsOn) =>
      changeUserData((all) => ({ ...all, settings: { ...all.settings, notificationsOn } })),
  ],
  moveClock: [
    fc.tuple(fc.integer({ min: -30, max: 200 })),
    (hours) => jest.setSystemTime(Date.now() + hours * 3_600_000),
  ],
  fly: [fc.tuple(fc.constantFrom(...ZONES)), setTimeZone],
  restart: [fc.tuple(), restart],
};
const step = fc.oneof(
  ...Object.entries(actions).map(([name, [args]]) => fc.tuple(fc.constant(name), args))
);

function sessionsWantingReminders() {
  const wants = (id) =>
    data().plans.some((plan) => plan.id === id && plan.active && plan.reminderOn);
  return Array.from({ length: DAYS_CHECKED }, (_, days) => sessionsOn(data(), fromToday(days)))
    .flat()
    .filter(
      ({ status, planId }) =>
        data().settings.notificationsOn && status === 'pending' && wants(planId)
    )
    .map(({ date, time, planId, name }) => ({ at: momentOf(date, time), planId, name }))
    .filter(({ at }) => at > new Date());
}

function expectRingsToMatchCalendar() {
  const rings = phone.ringsUntil(new Date(+momentOf(fromToday(DAYS_CHECKED), '00:00') - 1));
  const coveredUntil = rings.find(({ body }) => body === KEEP_COMING_TEXT)?.at ?? Infinity;
  const rung = rings.flatMap(({ at, body, request }) =>
    planIdsOf(request.identifier).map((planId, index) => ({
      at,
      planId,
      name: body.match(/Calm|Strong/g)[index],
    }))
  );
  const wanted = sessionsWantingReminders();
  const lines = (list) => list.map(({ at, planId, name }) => `${+at} ${planId} ${name}`).sort();
  const covered = (list) => list.filter(({ at }) => at < coveredUntil);
  const nextOfEach = (list) =>
    data().plans.flatMap(({ id }) => list.find(({ planId }) => planId === id) ?? []);
  const wantedLines = new Set(lines(wanted));

  expect(lines(covered(rung))).toEqual(lines(covered(wanted)));
  expect(lines(rung).filter((line) => !wantedLines.has(line))).toEqual([]);
  expect(lines(nextOfEach(rung))).toEqual(lines(nextOfEach(wanted)));
  expect(phone.pending().length).toBeLessThanOrEqual(60);
  expect(useReminders.getState().hasFailed).toBe(false);
}

test('after anything the user does, what would ring is what the calendar wants', async () => {
  // Each start is shortly before a clock change in one of the zones.
  const start = fc.constantFrom('2027-03-08', '2027-03-30', '2027-08-30', '2027-10-31');
  const crowd = fc.array(planFields, { minLength: 16, maxLength: 20 }).map((drafts) =>
    drafts.map((draft, index) => ({
      ...draft,
      weekdays: EVERY_DAY,
      reminderTime: `07:${10 + index}`,
    }))
  );
  const plans = fc.oneof(crowd, fc.array(planFields, { minLength: 1, maxLength: 20, size: 'max' }));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ZONES),
      start,
      plans,
      fc.array(step, { minLength: 6 }),
      async (zone, day, drafts, steps) => {
        setTimeZone(zone);
        jest.useFakeTimers({ now: momentOf(day, '06:00') });
        fakeStorage.reset();
        phone.reset();
        await restart();
        await Promise.all(drafts.map((draft, index) => save(index, draft)));
        for (const [name, args] of steps) {
          await actions[name][1](...args);
          await syncReminders();
          expectRingsToMatchCalendar();
        }
      }
    ),
    { seed: 3, numRuns: 40 }
  );
});
