import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { addDays, momentOf } from '@/rules/days';
import { deletePlan, savePlan } from '@/stores/plans';
import { syncReminders } from '@/stores/reminders';
import { loadUserData, useUserData } from '@/stores/userData';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { fakeNotifications as phone } from '@/tests/fakes/notifications';
import { resetStores } from '@/tests/setup/zustand';
import { renderApp } from '@/tests/support/renderApp';
import { aDraft, EVERY_DAY, MONDAY } from '@/tests/support/schedule';

import { useReminderSync } from './useReminderSync';

const Blank = () => null;
const settle = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));
const rings = () => phone.ringsUntil(momentOf(addDays(MONDAY, 14)));
const tap = async (ring) => {
  jest.setSystemTime(+ring.at + 60_000);
  act(() => phone.tap(ring));
  await settle();
};

async function launch() {
  function Layout() {
    const [isShown, setShown] = useState(false);
    useEffect(() => void loadUserData().then(() => setShown(true)), []);
    useReminderSync();
    return isShown ? <Stack /> : null;
  }
  const now = Date.now();
  resetStores();
  renderRouter({ _layout: Layout, index: Blank, calendar: Blank, 'session/[id]': Blank });
  jest.setSystemTime(now);
  await settle();
}

async function scheduleEarlier(...drafts) {
  await Promise.all(drafts.map((draft, index) => savePlan(`p${index}`, aDraft(draft))));
  await syncReminders();
}

beforeEach(() => {
  jest.useFakeTimers({ now: momentOf(MONDAY, '06:00') });
  phone.state.permission = 'granted';
});

test('schedules after a change, then comes to rest', async () => {
  await launch();
  await act(() => savePlan('p0', aDraft()));
  await settle();
  expect(useUserData.getState().data.plans[0].notificationIds).toHaveLength(3);
  const writes = fakeStorage.writtenKeys().length;
  await act(syncReminders);
  expect([fakeStorage.writtenKeys().length, phone.state.scheduleCalls]).toEqual([writes, 3]);
});

test('schedules on launch and on return to the app', async () => {
  await savePlan('p0', aDraft());
  await launch();
  expect(phone.pending()).toHaveLength(3);
  phone.state.requests.clear();
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, on]) => on('active'));
  await settle();
  expect(phone.pending()).toHaveLength(3);
});

test('shows a reminder while the app is open', async () => {
  await launch();
  expect(await phone.state.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([null, '2027-02-01'])(
  'a tap opens its session, next week too (end: %s)',
  async (endDate) => {
    await scheduleEarlier({ weekdays: [1], endDate });
    await launch();
    const [thisWeek, nextWeek] = rings();
    await tap(thisWeek);
    expect(screen).toHavePathname('/session/p0_2027-01-04');
    await tap(nextWeek);
    expect(screen).toHavePathname('/session/p0_2027-01-11');
  }
);

test('a tap from a cold start, days later, opens the session that rang, once', async () => {
  await scheduleEarlier({});
  phone.tap(rings()[0]);
  jest.setSystemTime(momentOf('2027-01-14'));
  await launch();
  expect(screen).toHavePathname('/session/p0_2027-01-04');
  expect(phone.state.lastResponse).toBeNull();
});

test('a reminder that rings late, after midnight, opens its own day', async () => {
  await scheduleEarlier({ weekdays: EVERY_DAY, reminderTime: '23:55' });
  await launch();
  await tap({ ...rings()[0], at: momentOf('2027-01-05', '00:20') });
  expect(screen).toHavePathname('/session/p0_2027-01-04');
});

test('a tap for a deleted plan opens the calendar', async () => {
  await scheduleEarlier({});
  phone.tap(rings()[0]);
  await deletePlan('p0');
  await launch();
  expect(screen).toHavePathname('/calendar');
});

test('a tap on a merged reminder opens the calendar', async () => {
  await scheduleEarlier(...Array(10).fill({ weekdays: EVERY_DAY }));
  await launch();
  await tap(rings()[0]);
  expect(screen).toHavePathname('/calendar');
});

test('in the whole app, a cold start opens the session with a way back', async () => {
  await scheduleEarlier({});
  phone.tap(rings()[0]);
  await renderApp('/', { now: momentOf(MONDAY, '07:01') });
  expect(screen).toHavePathname('/session/p0_2027-01-04');
  expect(router.canGoBack()).toBe(true);
});
