import { fireEvent, screen } from '@testing-library/react-native';

import { useUserData } from '@/stores/userData';
import { fakeNotifications } from '@/tests/fakes/notifications';
import { openWithPlans, storedPlans } from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';
import { passTime, renderApp, restartApp } from '@/tests/support/renderApp';

test("the global switch cancels and restores reminders, and leaves each plan's own alone", async () => {
  await openWithPlans('/settings', {});
  expect(fakeNotifications.pending()).toHaveLength(3);

  await press('Notifications', 'switch');
  expect(fakeNotifications.pending()).toEqual([]);
  expect(storedPlans()[0].reminderOn).toBe(true);

  await press('Notifications', 'switch');
  expect(fakeNotifications.pending()).toHaveLength(3);
});

test('unit, radius and theme survive a restart, and the radius is a number', async () => {
  await renderApp('/settings');
  const [unit, radius] = screen.UNSAFE_getAllByProps({ fixAndroidTouchableBug: true });
  fireEvent(unit, 'valueChange', 'mi');
  fireEvent(radius, 'valueChange', '12');
  await passTime();
  await press('Dark', 'radio');
  await restartApp('/settings');
  expect(useUserData.getState().data.settings).toMatchObject({
    unit: 'mi',
    radiusKm: 12,
    theme: 'dark',
  });
});

test('clearing favourites asks first', async () => {
  await renderApp('/pose/cobra');
  await press('Favourite');
  await restartApp('/settings');
  await press(/^Clear favourites/);
  await press('Cancel');
  expect(screen.getByText('1 favourite')).toBeOnTheScreen();
  await press(/^Clear favourites/);
  await press('Clear');
  expect(screen.getByText('You have no favourites')).toBeOnTheScreen();
});

test('About says what reaches the network, and that the studios are a sample', async () => {
  await renderApp('/settings');
  await press(/^About/);
  expect(screen.getByText('What reaches the network')).toBeOnTheScreen();
  expect(screen.getByText(/Sample data/)).toBeOnTheScreen();
});
