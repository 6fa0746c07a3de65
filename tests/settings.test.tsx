import { fakeNotifications } from '@/tests/fakes/notifications';
import { openWithPlans, storedPlans } from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';

test("the global switch cancels and restores reminders, and leaves each plan's own alone", async () => {
  await openWithPlans('/settings', {});
  expect(fakeNotifications.pending()).toHaveLength(3);

  await press('Notifications', 'switch');
  expect(fakeNotifications.pending()).toEqual([]);
  expect(storedPlans()[0].reminderOn).toBe(true);

  await press('Notifications', 'switch');
  expect(fakeNotifications.pending()).toHaveLength(3);
});
