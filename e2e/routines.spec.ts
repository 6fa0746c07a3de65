import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-04T06:00:00Z' }));

test('a routine goes on the calendar in two taps', async ({ page }) => {
  await page.goto('/routines');
  await page.getByRole('button', { name: /^First steps,/ }).click();
  await page.getByRole('button', { name: 'Schedule' }).click();
  await page.getByRole('button', { name: 'Add plan' }).click();
  await expect(page).toHaveURL('/calendar');
  await expect(page.getByTestId('day-2027-01-06').getByTestId('dot-pending')).toBeVisible();
});

test('a routine opens as a session with no plan', async ({ page }) => {
  await page.goto('/routine/first-steps');
  await page.getByRole('button', { name: 'Practise now' }).click();
  await expect(page).toHaveURL('/session/routine-first-steps_2027-01-04');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible();
});
