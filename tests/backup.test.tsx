import { fireEvent, screen } from '@testing-library/react-native';

import { writeBackup } from '@/rules/backup';
import { useUserData } from '@/stores/userData';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { fakeFiles } from '@/tests/fakes/files';
import { fakeNotifications } from '@/tests/fakes/notifications';
import { openWithPlans, storedPlans } from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';
import { passTime, renderApp, restartApp } from '@/tests/support/renderApp';
import { SAMPLE_DATA } from '@/tests/support/storedData';

const SAMPLE = writeBackup(SAMPLE_DATA, new Date(2026, 1, 5, 12));

async function choose(text) {
  fakeFiles.picked = text;
  await press(/^Restore from a file/);
}

test('an export restores on a new phone, with its reminders', async () => {
  await openWithPlans('/calendar', {});
  await press('Done: Morning', 'checkbox');
  await restartApp('/settings');
  const before = useUserData.getState().data;
  const exportRow = screen.getByRole('button', { name: /^Export data/ });
  fireEvent.press(exportRow);
  fireEvent.press(exportRow);
  await passTime();
  expect(fakeFiles.shared).toEqual(['file:///cache/yoga-pose-guide-2027-01-04.json']);
  const pending = fakeNotifications.pending().map(({ identifier }) => identifier);

  fakeStorage.reset();
  fakeNotifications.reset();
  await renderApp('/settings');
  await choose(fakeFiles.disk.get(fakeFiles.shared[0]));
  await press('Restore');
  await restartApp('/settings');
  expect(useUserData.getState().data).toEqual(before);
  expect(
    fakeNotifications
      .pending()
      .map(({ identifier }) => identifier)
      .sort()
  ).toEqual(pending.sort());
});

test('the preview names both sides, and only Restore replaces anything', async () => {
  await openWithPlans('/settings', {});
  const stored = fakeStorage.contents();
  await choose(null);
  await choose(SAMPLE);
  expect(
    screen.getByText(
      /Thu 5 Feb 2026 holds 2 plans, 3 completed sessions, 1 favourite and 1 saved story.*now: 1 plan, 0 completed/s
    )
  ).toBeOnTheScreen();
  await press('Cancel');
  expect(fakeStorage.contents()).toEqual(stored);

  await choose(SAMPLE);
  await press('Restore');
  expect(storedPlans().map(({ id }) => id)).toEqual(['a', 'b']);
  expect(fakeNotifications.pending().filter(({ identifier }) => identifier.includes('p0'))).toEqual(
    []
  );
});

test.each([
  [/damaged or incomplete/, SAMPLE.slice(0, -40), 1],
  [/not a Yoga Pose Guide backup/, 'name,lat,lng', 1],
  [/newer version/, SAMPLE.replace('"format":1', '"format":2'), 1],
  [/over 10 MB/, SAMPLE.padEnd(10_000_001), 0],
])('a file is refused as %s, and nothing changes', async (cause, text, reads) => {
  await openWithPlans('/settings', {});
  const stored = fakeStorage.contents();
  await choose(text);
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(screen.queryByText('Restore this backup?')).toBeNull();
  expect([fakeStorage.contents(), fakeFiles.reads]).toEqual([stored, reads]);
});

test('a full phone fails an export or a restore in words, and keeps its data', async () => {
  await openWithPlans('/settings', {});
  fakeFiles.isFull = true;
  await press(/^Export data/);
  expect(screen.getByText('Data not exported')).toBeOnTheScreen();

  fakeStorage.fillUp();
  await choose(SAMPLE);
  await press('Restore');
  expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  await restartApp();
  expect(storedPlans().map(({ id }) => id)).toEqual(['p0']);
});
