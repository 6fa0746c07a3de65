import type { Page } from '@playwright/test';

import { SCREENS, showScreen, usedPhone } from './support/screens';
import { expect, test } from './support/test';

const MOST_STOPS = 120;

/** Tabs on to the control with this label, then presses a key. */
async function use(page: Page, label: RegExp, key: string, move = 'Tab') {
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    if (label.test(await page.evaluate(() => document.activeElement?.ariaLabel ?? ''))) {
      return page.keyboard.press(key);
    }
    await page.keyboard.press(move);
  }
  throw new Error(`Tab never reaches ${label}`);
}

test('a plan is made, reordered, practised and deleted by keyboard alone', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-04T06:00:00Z');
  await page.goto('/');
  await use(page, /^Calendar$/, 'Space', 'Shift+Tab');
  await use(page, /^Create a plan$/, 'Enter', 'Shift+Tab');
  await use(page, /^Name$/, 'A');
  await use(page, /^Monday$/, 'Space');
  await use(page, /^Add poses$/, 'Enter');
  await use(page, /^Banana,/, 'Space');
  await use(page, /^Bird Dog,/, 'Enter');
  await use(page, /^Add 2 poses$/, 'Enter');
  await use(page, /^Move Banana down$/, 'Enter');
  await expect(page.getByTestId('plan-item')).toHaveText([/Bird Dog/, /Banana/]);
  await use(page, /^Save$/, 'Enter');
  await expect(page).toHaveURL('/plans');
  await use(page, /^Back$/, 'Enter');
  await use(page, /^Start A$/, 'Enter');
  await use(page, /^Start$/, 'Enter');
  await use(page, /^Next$/, 'Space');
  await use(page, /^Next$/, 'Space');
  await use(page, /^Mark done$/, 'Enter');
  await expect(page.getByTestId('day-2027-01-04').getByTestId('dot-done')).toBeVisible();
  await use(page, /^Plans$/, 'Enter');
  await use(page, /^Delete A$/, 'Enter');
  await expect(page.getByText('Delete A?')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByText('Delete A?')).toBeHidden();
  await use(page, /^Delete A$/, 'Enter');
  await use(page, /^Delete$/, 'Enter');
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('Enter follows a link', async ({ page }) => {
  await page.goto('/pose/cobra');
  await page.getByText('Before and after').waitFor();
  await use(page, /^Counter-pose/, 'Enter');
  await expect(page).not.toHaveURL('/pose/cobra');
});

test('on every screen, each control is a keyboard stop and nothing hidden is', async ({ page }) => {
  test.slow();
  await usedPhone(page);
  for (const name of Object.keys(SCREENS)) {
    await showScreen(page, name);
    // Each of the four tabs is drawn soon after any one of them.
    if (await page.getByRole('tab').count())
      await page.getByLabel('Topic').waitFor({ state: 'attached' });
    const faults = await page.evaluate(() => {
      const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab'];
      const controls = roles.map((role) => `[role=${role}]:not([aria-disabled=true])`).join();
      return [...document.querySelectorAll<HTMLElement>(controls)]
        .filter((control) => control.checkVisibility({ visibilityProperty: true }))
        .filter((control) => control.tabIndex < 0 || control.closest('[aria-hidden=true]'))
        .map((control) => control.ariaLabel);
    });
    expect.soft(faults, name).toEqual([]);
    await page.evaluate(() => localStorage.clear());
  }
});
