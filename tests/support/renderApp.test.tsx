import { screen } from '@testing-library/react-native';

import { toggleFavourite } from '@/stores/favourites';
import { useUserData } from '@/stores/userData';
import { fakeStorage } from '@/tests/fakes/asyncStorage';

import { renderApp, restartApp } from './renderApp';

const favourites = () => useUserData.getState().data.favourites.map(({ poseId }) => poseId);

test('the app opens at the given address and time, with its data loaded', async () => {
  const now = new Date(2027, 2, 1, 8);
  const app = await renderApp('/calendar', { now });
  expect(app.getPathname()).toBe('/calendar');
  expect(new Date().toDateString()).toBe(now.toDateString());
  expect(useUserData.getState().status).toBe('ready');
  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});

test('a restart keeps what is stored and forgets what is only in memory', async () => {
  await toggleFavourite('cobra');
  await renderApp('/calendar');
  await restartApp('/calendar');
  expect(favourites()).toEqual(['cobra']);

  fakeStorage.reset();
  await restartApp('/calendar');
  expect(favourites()).toEqual([]);
});
