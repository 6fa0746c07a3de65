import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { useSession } from '@/hooks/useSession';
import { sessionsOn } from '@/rules/schedule/sessions';
import { LESSONS } from '@/services/routines';
import { setSessionStatus } from '@/stores/sessions';
import { toggleCondition } from '@/stores/settings';
import { useUserData } from '@/stores/userData';

import { mondayMorning, openWithPlans, storedPlans } from './support/planScreens';
import { press } from './support/press';
import { passTime, renderApp, restartApp } from './support/renderApp';
import { MONDAY } from './support/schedule';

const PRACTICE = `routine-first-steps_${MONDAY}`;
const onMonday = () => sessionsOn(useUserData.getState().data, MONDAY);
const write = async (change: () => Promise<unknown>) => {
  act(() => void change());
  await passTime();
};
const opened = (id: string) => renderHook(() => useSession(id)).result.current;

test('a routine is scheduled in two taps, and a double tap makes one plan', async () => {
  await renderApp('/routines', mondayMorning());
  await press(/^First steps, \d+ min/);
  expect(storedPlans()).toEqual([]);
  await press('Schedule');
  const confirm = screen.getByRole('button', { name: 'Add plan' });
  fireEvent.press(confirm);
  fireEvent.press(confirm);
  await passTime();
  expect(storedPlans()).toMatchObject([
    { name: 'First steps', weekdays: [1, 3, 5], reminderTime: '07:00', startDate: MONDAY },
  ]);
});

test('scheduling with no day says why and stores nothing', async () => {
  await renderApp('/routine/first-steps', mondayMorning());
  await press('Schedule');
  for (const day of ['Monday', 'Wednesday', 'Friday']) await press(day, 'checkbox');
  await press('Add plan');
  expect(screen.getByText('Pick at least one day')).toBeOnTheScreen();
  expect(storedPlans()).toEqual([]);
});

test('a twenty-first plan is refused', async () => {
  await openWithPlans('/routine/first-steps', ...Array(20).fill({ reminderOn: false }));
  await press('Schedule');
  await press('Add plan');
  expect(screen.getByText(/at most 20 plans/)).toBeOnTheScreen();
  expect(storedPlans()).toHaveLength(20);
});

test('swaps are shown, scheduled and practised', async () => {
  await renderApp('/routine/back', mondayMorning());
  await write(() => toggleCondition('knee'));
  expect(screen.getByText(/replaces Child.s Pose/)).toBeOnTheScreen();
  expect(screen.getByText('1 pose swapped for knee pain or injury')).toBeOnTheScreen();
  expect(screen.getAllByText('Take care').length).toBeGreaterThan(0);
  await press('Schedule');
  await press('Add plan');
  expect(storedPlans()[0].items[5].poseId).toBe('knees-to-chest');
  expect(opened(`routine-back_${MONDAY}`)?.items).toEqual(storedPlans()[0].items);
});

test('practice outside a plan is on the calendar only while it is done', async () => {
  await renderApp('/routines', mondayMorning());
  await write(() => setSessionStatus(PRACTICE, 'skipped'));
  expect(onMonday()).toEqual([]);
  await write(() => setSessionStatus(PRACTICE, 'done', 420));
  await restartApp('/routines');
  expect(onMonday()).toMatchObject([
    { name: 'First steps', status: 'done', time: '06:00', durationSec: 420 },
  ]);
  await restartApp('/routines', { now: new Date(2027, 0, 6, 8) });
  await write(() => setSessionStatus(PRACTICE, 'pending'));
  expect(useUserData.getState().data.history).toEqual({});
});

test('a link to an unknown routine or day opens nothing', async () => {
  await renderApp('/routine/nonsense', mondayMorning());
  expect(screen.getByText('Routine not found')).toBeOnTheScreen();
  expect(opened(`routine-nonsense_${MONDAY}`)).toBeUndefined();
  expect(opened('routine-first-steps_2027-02-30')).toBeUndefined();
});

test('the course keeps its place over missed days, and offers to add them', async () => {
  await renderApp('/routine/beginner-course', mondayMorning());
  await press('Start the course');
  await press('Add plan');
  const [{ id, endDate }] = storedPlans();
  expect(endDate).toBe('2027-01-31');
  await write(() => setSessionStatus(`${id}_${MONDAY}`, 'done'));

  await restartApp('/routine/beginner-course', { now: new Date(2027, 0, 8, 6) });
  expect(screen.getByText('Day 2: Wake the spine')).toBeOnTheScreen();
  await press('Add days');
  expect(storedPlans()).toMatchObject([{ courseId: 'beginner-course', endDate: '2027-02-03' }]);
  expect(screen.queryByText('Add days')).toBeNull();
  expect(opened(`${id}_2027-01-08`)?.items).toMatchObject(LESSONS[1].items);
  expect(opened(`${id}_2027-02-03`)?.items).toMatchObject(LESSONS[27].items);
});
