import { screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { daysOfMonth } from '@/rules/days';
import { savePlan } from '@/stores/plans';
import { press } from '@/tests/support/press';
import { passTime, renderApp, restartApp } from '@/tests/support/renderApp';
import { aDraft, MONDAY, ZONES } from '@/tests/support/schedule';
import { setTimeZone } from '@/tests/support/timeZone';

const now = new Date(2027, 0, 4, 6);
const dotOn = (day) => within(screen.getByTestId(`day-${day}`)).getByTestId(/^dot-/).props.testID;

async function openWithPlan() {
  await renderApp('/calendar', { now });
  const items = ['cobra', 'mountain'].map((poseId) => ({ poseId, holdSec: 30 }));
  void savePlan('p', aDraft({ items }));
  await passTime();
}

test('Acceptance check 1: Empty plans', async () => {
  await renderApp('/calendar', { now });
  expect(screen.getByText('No sessions. Create a plan to schedule practice.')).toBeOnTheScreen();
  await press('Plans');
  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
});

test('Acceptance check 6: Mark done', async () => {
  await openWithPlan();
  expect(dotOn(MONDAY)).toBe('dot-pending');
  await press(/^Morning, 07:00/);
  await press('Start');
  expect(screen.getByTestId('caution-box')).toBeOnTheScreen();
  await press('Next');
  await press('Next');
  await press('Mark done');
  expect(dotOn(MONDAY)).toBe('dot-done');
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  await restartApp('/calendar');
  expect(dotOn(MONDAY)).toBe('dot-done');
});

test('the Done checkbox ticks and unticks today, and refuses a future day', async () => {
  await openWithPlan();
  await press('Done: Morning', 'checkbox');
  expect(dotOn(MONDAY)).toBe('dot-done');
  await press('Done: Morning', 'checkbox');
  expect(dotOn(MONDAY)).toBe('dot-pending');

  await press(/^Wednesday 6 January/, 'radio');
  expect(screen.getByRole('checkbox', { name: 'Done: Morning' })).toBeDisabled();
});

test('the calendar moves to the new day at midnight', async () => {
  await openWithPlan();
  await passTime(18 * 3_600_000 + 1000);
  expect(screen.getByRole('heading', { name: 'Tuesday 5 January' })).toBeOnTheScreen();
  expect(dotOn(MONDAY)).toBe('dot-missed');
});

test.each(ZONES)('in %s only the month turned to is shown, with the latest dots', async (zone) => {
  setTimeZone(zone);
  await openWithPlan();
  const shownDays = () => screen.getAllByTestId(/^day-/).map(({ props }) => props.testID.slice(4));
  await press('Next month');
  expect(shownDays()).toEqual(daysOfMonth('2027-02'));
  expect(dotOn('2027-02-01')).toBe('dot-pending');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('February 2027');
  await press('Skip: Morning');
  await press('Next month');
  await press('Previous month');
  expect(dotOn('2027-02-01')).toBe('dot-skipped');
  await press('Next month');
  await press('Today');
  expect(shownDays()).toEqual(daysOfMonth('2027-01'));
});
