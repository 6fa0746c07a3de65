import { Linking, Platform } from 'react-native';

import { addDays, clockTimeOf, dayOf, momentOf } from '@/rules/days';
import { KEEP_COMING_TEXT } from '@/rules/reminders/wanted';
import { fakeNotifications as phone } from '@/tests/fakes/notifications';
import { aDraft, EVERY_DAY, MONDAY, ZONES } from '@/tests/support/schedule';
import { setTimeZone } from '@/tests/support/timeZone';
import { resetStores } from '@/tests/setup/zustand';

import { deletePlan, savePlan, setPlanActive } from './plans';
import { openReminderSettings, syncReminders, useReminders } from './reminders';
import { setSessionStatus } from './sessions';
import { changeUserData, loadUserData, useUserData } from './userData';

const synced = (change) => change.then(syncReminders);
const save = (changes = {}, id = 'p0') => synced(savePlan(id, aDraft(changes)));
const relaunch = () => (resetStores(), synced(loadUserData()));
const rings = (days) => phone.ringsUntil(momentOf(addDays(dayOf(new Date()), days), '00:00'));
const ringTimes = (days) => rings(days).map(({ at }) => `${dayOf(at)} ${clockTimeOf(at)}`);
const switchAll = (notificationsOn) =>
  synced(changeUserData((data) => ({ ...data, settings: { ...data.settings, notificationsOn } })));
const saveDaily = async (count, changesOf) => {
  for (let index = 0; index < count; index++) {
    await save({ weekdays: EVERY_DAY, ...changesOf(index) }, `p${index}`);
  }
};

beforeEach(() => {
  jest.useFakeTimers({ now: momentOf(MONDAY, '06:00') });
  return relaunch();
});

describe('a Mon/Wed/Fri plan', () => {
  const starts = [0, 1, 2, 3, 4, 5, 6].flatMap((offset) =>
    ['00:00', '06:59', '07:00', '23:59'].map((time) => [addDays(MONDAY, offset), time])
  );
  test.each(starts)('made on %s at %s gets three weekly triggers', async (day, time) => {
    jest.setSystemTime(momentOf(day, time));
    await save({ startDate: day });
    const triggers = phone.pending().map(({ trigger }) => trigger);
    expect(triggers.sort((a, b) => a.weekday - b.weekday)).toMatchObject(
      [2, 4, 6].map((weekday) => ({ type: 'weekly', weekday, hour: 7, minute: 0 }))
    );
  });

  test('is scheduled once in six launches, and knows its ids', async () => {
    await save();
    for (let launch = 0; launch < 6; launch++) await relaunch();
    await Promise.all([syncReminders(), syncReminders()]);
    expect(phone.state.scheduleCalls).toBe(3);
    expect(useUserData.getState().data.plans[0].notificationIds).toEqual(
      phone
        .pending()
        .map(({ identifier }) => identifier)
        .sort()
    );
  });

  test('says its name and count, and follows an edit', async () => {
    await save();
    expect(rings(1)[0].body).toBe('Today: Morning · 2 poses');
    await save({ name: 'Calm', items: [{ poseId: 'cobra', holdSec: 30 }] });
    expect(rings(7).map(({ body }) => body)).toEqual(Array(3).fill('Today: Calm · 1 pose'));
  });

  test('rings through an Android channel', async () => {
    await save();
    const channels = Platform.OS === 'android' ? [phone.pending()[0].trigger.channelId] : [];
    expect([...phone.state.channels]).toEqual(channels);
  });

  test.each([
    ['paused', () => setPlanActive('p0', false)],
    ['deleted', () => deletePlan('p0')],
    ['without its reminder', () => savePlan('p0', aDraft({ reminderOn: false }))],
    ['ended', () => savePlan('p0', aDraft({ startDate: '2026-12-01', endDate: '2027-01-03' }))],
  ])('is silent when %s', async (_, change) => {
    await save();
    await synced(change());
    expect(phone.pending()).toEqual([]);
    expect(useUserData.getState().data.plans.flatMap((plan) => plan.notificationIds)).toEqual([]);
  });

  test('is silent before its start and after its end', async () => {
    await save({ startDate: '2027-01-11', endDate: '2027-01-13' });
    expect(ringTimes(60)).toEqual(['2027-01-11 07:00', '2027-01-13 07:00']);
  });

  test('done early is silent today, rings for a year unopened, then asks to be opened', async () => {
    await save();
    await synced(setSessionStatus(`p0_${MONDAY}`, 'done'));
    expect(ringTimes(8)).toEqual(['2027-01-06 07:00', '2027-01-08 07:00', '2027-01-11 07:00']);
    expect(rings(52 * 7)).toHaveLength(52 * 3 - 1);
    expect(rings(1000).filter(({ body }) => body === KEEP_COMING_TEXT)).toHaveLength(1);

    jest.setSystemTime(momentOf(MONDAY, '08:00'));
    await relaunch();
    expect(phone.pending().map(({ trigger }) => trigger.type)).toEqual(Array(3).fill('weekly'));
  });
});

test('Sunday rings on Sunday', async () => {
  await save({ weekdays: [7] });
  expect(ringTimes(7)).toEqual(['2027-01-10 07:00']);
});

describe('where the user is', () => {
  test.each(ZONES)('07:00 stays 07:00 through a year of clock changes in %s', async (zone) => {
    setTimeZone(zone);
    await save({ weekdays: [7], endDate: '2027-12-31' });
    const sundays = Array.from({ length: 51 }, (_, week) => addDays('2027-01-10', week * 7));
    expect(ringTimes(400)).toEqual(sundays.map((day) => `${day} 07:00`));
  });

  test.each([null, '2027-01-08'])('a flight west resets each alarm (end: %s)', async (endDate) => {
    await save({ endDate });
    setTimeZone('America/Los_Angeles');
    await syncReminders();
    expect(ringTimes(7)).toEqual(['2027-01-04 07:00', '2027-01-06 07:00', '2027-01-08 07:00']);
    expect(phone.state.scheduleCalls).toBe(6);
  });
});

describe('the limit of 60', () => {
  test('leaves a few plans at one time their own reminders', async () => {
    await saveDaily(2, () => ({}));
    expect(phone.pending()).toHaveLength(14);
  });

  test('merges twenty daily plans that share a time', async () => {
    await saveDaily(20, (index) => ({ name: `Plan ${index}` }));
    expect(phone.pending()).toHaveLength(7);
    expect(rings(1)[0].body.match(/Plan \d+ · 2 poses/g)).toHaveLength(20);
  });

  test("keeps every plan's next reminder, and spends one on asking to be opened", async () => {
    await saveDaily(20, (index) => ({
      name: `Plan ${index}`,
      reminderTime: `07:${10 + index}`,
      startDate: index === 19 ? '2027-06-01' : MONDAY,
    }));
    const texts = rings(365).map(({ body }) => body);
    expect(phone.pending()).toHaveLength(60);
    expect(new Set(texts).size).toBe(21);
    expect(texts.slice(-2)).toEqual([KEEP_COMING_TEXT, 'Today: Plan 19 · 2 poses']);
  });
});

describe('permission', () => {
  test('is asked for when a reminder is first wanted', async () => {
    await save({ reminderOn: false });
    expect([phone.state.prompts, useReminders.getState().permission]).toEqual([0, 'undetermined']);
    await save();
    expect([phone.state.prompts, useReminders.getState().permission]).toEqual([1, 'granted']);
  });

  test('when denied still saves, is not asked again, and schedules once granted', async () => {
    phone.state.answer = 'denied';
    await save();
    await save({ name: 'Renamed' });
    await relaunch();
    expect([phone.state.prompts, useReminders.getState().permission]).toEqual([1, 'denied']);
    expect(phone.pending()).toEqual([]);

    await openReminderSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    phone.state.permission = 'granted';
    await syncReminders();
    expect(phone.pending()).toHaveLength(3);
  });
});

test("the global switch cancels and restores, and leaves the plan's own switch", async () => {
  await save();
  await switchAll(false);
  expect(phone.pending()).toEqual([]);
  expect(useUserData.getState().data.plans[0].reminderOn).toBe(true);
  await switchAll(true);
  expect(phone.pending()).toHaveLength(3);
});

test('nothing is cancelled before stored data has been read', async () => {
  await save();
  resetStores();
  await syncReminders();
  expect(phone.pending()).toHaveLength(3);
});

test('a refusal by the system is reported and tried again', async () => {
  phone.state.failsToSchedule = true;
  await save();
  expect(useReminders.getState().hasFailed).toBe(true);
  expect(useUserData.getState().data.plans[0].notificationIds).toEqual([]);
  phone.state.failsToSchedule = false;
  await syncReminders();
  expect([useReminders.getState().hasFailed, phone.pending().length]).toEqual([false, 3]);
});
