import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-04T06:00:00Z' }));

test('Acceptance check 1: Empty plans', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByText('No sessions. Create a plan to schedule practice.')).toBeVisible();
  await page.getByRole('button', { name: 'Plans' }).click();
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('Acceptance check 6: Mark done, from an empty install to a filled dot', async ({ page }) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await page.goto('/');
  await page.getByTestId('pose-search').fill('cobra');
  await press(/^Cobra,/);
  await press('Add to plan');
  await press('New plan');
  await page.getByRole('textbox', { name: 'Name' }).fill('Morning');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await press('Save');
  await expect(page).toHaveURL('/plans');
  await press('Back');
  await expect(page).toHaveURL('/pose/cobra');
  await press('Back');
  await page.getByRole('tab', { name: 'Calendar' }).click();

  const today = page.getByTestId('day-2027-01-04');
  await expect(today.getByTestId('dot-pending')).toBeVisible();
  await press(/^Morning, 07:00/);
  await press('Start');
  await press('Next');
  await press('Mark done');
  await expect(today.getByTestId('dot-done')).toBeVisible();
  // The address follows the screen a moment later.
  await expect(page).toHaveURL('/calendar');
  await page.reload();
  await expect(today.getByTestId('dot-done')).toBeVisible();
});
