import { fireEvent, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { notificationAsync } from 'expo-haptics';

import { useUserData } from '@/stores/userData';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { fakeFeed } from '@/tests/fakes/feed';
import { openWithPlans } from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';
import { passTime, restartApp } from '@/tests/support/renderApp';

const stored = () => Object.values(useUserData.getState().data.history).flatMap(Object.values);

async function practise(...labels) {
  for (const label of ['Start Morning', 'Start', 'Next', 'Next', ...labels]) await press(label);
}

test('a double tap on Mark done does it once', async () => {
  await openWithPlans('/calendar', { reminderOn: false });
  await practise();
  const writes = fakeStorage.writtenKeys().length;
  const button = screen.getByRole('button', { name: 'Mark done' });
  fireEvent.press(button);
  fireEvent.press(button);
  await passTime();
  expect(stored()).toMatchObject([{ date: '2027-01-04', status: 'done' }]);
  expect(
    fakeStorage
      .writtenKeys()
      .slice(writes)
      .filter((key) => key.endsWith('root/a'))
  ).toHaveLength(1);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname('/calendar');
});

test('a session opened at 23:55 and finished after midnight is credited to its own day', async () => {
  await openWithPlans('/calendar', { weekdays: [1, 2] });
  await restartApp('/calendar', { now: new Date(2027, 0, 4, 23, 55) });
  await press('Start Morning');
  await press('Start');
  await press('Pause');
  await passTime(10 * 60_000);
  for (const label of ['Next', 'Next', 'Mark done']) await press(label);
  expect(stored()).toMatchObject([{ date: '2027-01-04', status: 'done' }]);
  expect(screen.getByLabelText('Today, Tuesday 5 January, practice planned')).toBeOnTheScreen();
});

test('Poses, Calendar and Session make no request, and book none for later', async () => {
  await openWithPlans('/', {});
  await passTime(5000);
  await press(/^Banana,/);
  await press('Back');
  await press('Calendar', 'tab');
  await practise('Mark done');
  await passTime(5000);
  expect(fakeFeed.requests).toEqual([]);
  expect(registerTaskAsync).not.toHaveBeenCalled();

  await press('News', 'tab');
  expect(fakeFeed.requests).toHaveLength(1);
});
