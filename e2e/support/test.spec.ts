import { expect, test } from './test';

test('a deep address serves the app, and errors in the page are caught', async ({
  page,
  pageErrors,
}) => {
  await page.goto('/calendar');
  await expect(page).toHaveTitle(/Yoga Pose Guide/);
  await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
  expect(pageErrors).toEqual([]);

  await page.evaluate(() => {
    console.error('logged');
    setTimeout(() => {
      throw new Error('thrown');
    });
  });
  await expect.poll(() => pageErrors).toEqual(['logged', expect.stringContaining('thrown')]);
  pageErrors.length = 0;
});
