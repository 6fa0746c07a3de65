import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { daysOfMonth } from '@/rules/days';
import { setSessionStatus } from '@/stores/sessions';
import { fakeNotifications } from '@/tests/fakes/notifications';
import {
  choosePose,
  itemsOf,
  mondayMorning,
  openWithPlans,
  storedPlans,
  type,
} from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';
import { passTime, renderApp } from '@/tests/support/renderApp';

const datesWith = (dot) =>
  daysOfMonth('2027-01')
    .filter((day) => within(screen.getByTestId(`day-${day}`)).queryByTestId(dot))
    .map((day) => Number(day.slice(8)));

test('Acceptance check 4: Plan validation', async () => {
  await renderApp('/plan/new?poseId=cobra', mondayMorning());
  type('Name', 'Morning');
  await press('Save');
  expect(screen.getByText('Pick at least one day')).toBeOnTheScreen();
  expect(screen).toHavePathname('/plan/new');
  expect(storedPlans()).toEqual([]);

  await press('Monday', 'checkbox');
  expect(screen.queryByText('Pick at least one day')).toBeNull();
});

test('Acceptance check 5: Calendar dots', async () => {
  await renderApp('/calendar', mondayMorning());
  await press('Plans');
  await press('Create');
  type('Name', 'Morning');
  for (const day of ['Monday', 'Wednesday', 'Friday']) await press(day, 'checkbox');
  await press('Add poses');
  await choosePose('Tree');
  await choosePose('Cobra');
  await press('Add 2 poses');
  await press('Save');
  expect(screen).toHavePathname('/plans');
  expect(storedPlans()[0].items.map((item) => item.poseId)).toEqual(['tree', 'cobra']);

  await press('Back');
  expect(datesWith('dot-pending')).toEqual([4, 6, 8, 11, 13, 15, 18, 20, 22, 25, 27, 29]);
  expect(datesWith(/^dot-/)).toEqual(datesWith('dot-pending'));
  // The notification library counts Sunday as 1.
  expect(fakeNotifications.pending()).toMatchObject(
    [2, 4, 6].map((weekday) => ({
      content: { body: 'Today: Morning · 2 poses' },
      trigger: { type: 'weekly', weekday, hour: 7, minute: 0 },
    }))
  );
});

test('Acceptance check 7: Delete plan', async () => {
  await openWithPlans('/calendar', {});
  expect(datesWith(/^dot-/)).toHaveLength(12);
  await press('Plans');
  await press('Delete Morning');
  await press('Cancel');
  expect(fakeNotifications.pending()).toHaveLength(3);

  await press('Delete Morning');
  await press('Delete');
  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  await press('Back');
  expect(datesWith(/^dot-/)).toEqual([]);
  expect(fakeNotifications.pending()).toEqual([]);
});

test('the delete prompt counts completed sessions and can pause instead', async () => {
  await openWithPlans('/plans', {});
  void setSessionStatus('p0_2027-01-04', 'done');
  await passTime();
  await press('Delete Morning');
  expect(screen.getByText(/1 completed session goes with it/)).toBeOnTheScreen();
  await press('Pause instead');
  expect(screen.getByRole('switch', { name: 'Morning active' })).not.toBeChecked();
  expect(fakeNotifications.pending()).toEqual([]);

  await press('Morning active', 'switch');
  expect(fakeNotifications.ringsUntil(new Date(2027, 0, 9))).toHaveLength(2);
});

test('with notifications refused the plan saves, and "Enable in Settings" is offered', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  fakeNotifications.state.answer = 'denied';
  await renderApp('/plan/new?poseId=cobra', mondayMorning());
  type('Name', 'Morning');
  await press('Monday', 'checkbox');
  await press('Save');
  expect(storedPlans()).toHaveLength(1);
  await press('Enable in Settings');

  await press(/^Edit Morning/);
  await press('Enable in Settings');
  expect(openSettings).toHaveBeenCalledTimes(2);
  await press('Reminder', 'switch');
  expect(screen.queryByText('Enable in Settings')).toBeNull();
});

test('a twenty-first plan is refused before anything is typed', async () => {
  await openWithPlans('/plans', ...Array(20).fill({ reminderOn: false }));
  await press('New plan');
  expect(screen.getByText(/at most 20 plans/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/plans');
});

describe('Add to plan', () => {
  test('appends the pose to the chosen plan, unless that is full', async () => {
    const full = { name: 'Long', items: itemsOf(...Array(30).fill('tree')) };
    await openWithPlans('/pose/mountain', {}, full);
    await press('Add to plan');
    await press(/^Add to Morning/);
    expect(screen.getByText('Added to Morning')).toBeOnTheScreen();

    await press('Add to plan');
    await press(/^Add to Long/);
    expect(screen.getByTestId('toast')).toHaveTextContent(/at most 30 poses/);
    expect(storedPlans().map((plan) => plan.items.length)).toEqual([3, 30]);
    expect(storedPlans()[0].items[2].poseId).toBe('mountain');
  });

  test('starts a new plan with the pose, and Save leaves no editor behind', async () => {
    await renderApp('/pose/cobra', mondayMorning());
    await press('Add to plan');
    await press('New plan');
    type('Name', 'Back care');
    await press('Sunday', 'checkbox');
    await press('Save');
    expect(screen).toHavePathname('/plans');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Some poses carry cautions/);
    expect(storedPlans()[0].items).toMatchObject([{ poseId: 'cobra' }]);

    await press('Back');
    expect(screen).toHavePathname('/pose/cobra');
    expect(router.canGoBack()).toBe(false);
  });
});

test('a reminder that the system refuses is reported, and Retry sets it', async () => {
  fakeNotifications.state.failsToSchedule = true;
  await openWithPlans('/plans', {});
  expect(screen.getByText('Some reminders could not be set')).toBeOnTheScreen();

  fakeNotifications.state.failsToSchedule = false;
  await press('Retry');
  expect(fakeNotifications.pending()).toHaveLength(3);
  expect(screen.queryByText('Some reminders could not be set')).toBeNull();
});
