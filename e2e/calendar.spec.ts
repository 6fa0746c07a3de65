import { fullHistory, storageEntries } from '../bench/history';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-04T06:00:00Z' }));

test('a fresh install shows the empty day without scrolling', async ({ page }) => {
  await page.goto('/calendar');
  await expect(page.getByText('No sessions. Create a plan to schedule practice.')).toBeInViewport({
    ratio: 1,
  });
});

for (const [locale, firstDay, lastDay] of [
  ['en-US', '03', '09'],
  ['de-DE', '04', '10'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`a row of the grid runs from ${firstDay} to ${lastDay} January`, async ({ page }) => {
      await page.goto('/calendar');
      const top = async (day: string) =>
        (await page.getByTestId(`day-2027-01-${day}`).boundingBox())?.y;
      expect(await top(firstDay)).toBe(await top(lastDay));
    });
  });
}

test('skip, undo, tick and start, on top of months of history', async ({ page }) => {
  await page.addInitScript(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    storageEntries(fullHistory('2026-09-26', '2027-01-04'))
  );
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await page.goto('/calendar');
  await expect(page.getByText('100-day streak')).toBeVisible();

  await button('Skip: Plan 1').click();
  await expect(button('Start Plan 2')).toBeVisible();
  await button('Undo skip: Plan 1').click();
  await expect(button('Start Plan 1')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Done: Plan 1', exact: true }).click();
  await expect(page.getByText('101-day streak')).toBeVisible();
  await expect(page.getByRole('img', { name: /^This week, [1-9]/ })).toBeVisible();

  await button('Previous month').click();
  await expect(page.getByTestId('session-row').getByText('Completed')).toHaveCount(20);
  await button('Start Plan 2').click();
  await expect(page).toHaveURL('/session/plan2_2027-01-04');
});
