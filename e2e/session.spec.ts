import { expectAxeToPassInBothThemes } from './support/axe';
import { expect, test } from './support/test';

const ROUTINE = '/session/routine-first-steps_2027-01-04';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-04T06:00:00Z' }));

test('a whole routine runs to Mark done with no input', async ({ page }) => {
  test.slow();
  await page.goto(ROUTINE);
  await page.getByRole('button', { name: 'Start', exact: true }).click();

  const markDone = page.getByRole('button', { name: 'Mark done' });
  const stage = page.getByTestId('player-stage');
  const held = new Set<string>();
  for (let turn = 0; turn < 400 && !(await markDone.isVisible()); turn++) {
    const [hold] = await stage.evaluateAll((stages) =>
      stages
        .filter((one) => one.querySelector('[role=timer]'))
        .map((one) => ({
          name: one.querySelector('[role=heading]')!.textContent,
          mirrored: one.querySelector('[data-testid=pose-image-mirrored]') !== null,
          overflow: one.scrollHeight - one.clientHeight,
        }))
    );
    if (hold) {
      held.add(`${hold.name}${hold.mirrored ? ', mirrored' : ''}`);
      expect(hold.overflow, `${hold.name} fits the screen`).toBe(0);
    }
    await page.clock.fastForward(5000);
  }
  expect(held.size).toBe(9);
  expect(held).toContain('Standing Side Bend, mirrored');

  await markDone.click();
  await expect(page.getByTestId('day-2027-01-04').getByTestId('dot-done')).toBeVisible();
});

test('a reload in the middle offers to resume', async ({ page }) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await page.goto(ROUTINE);
  await press('Start');
  await press('Next');
  await expect(page.getByText('2 of 8')).toBeVisible();
  await page.reload();
  await press('Resume');
  await expect(page.getByRole('heading', { name: 'Upward Salute' })).toBeVisible();
});

test('a hold passes axe in both themes', async ({ page }) => {
  await page.goto(ROUTINE);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  while (!(await page.getByRole('timer').isVisible())) await page.clock.fastForward(5000);
  await page.getByRole('button', { name: 'Pause' }).click();
  await expectAxeToPassInBothThemes(page);
});
