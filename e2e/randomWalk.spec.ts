import fc from 'fast-check';

import { usedPhone } from './support/screens';
import { expect, test } from './support/test';

const STEPS = Number(process.env.WALK_STEPS ?? 80);
const WALKS: [seed: number, start: string][] = [
  [1, '/'],
  [2, '/calendar'],
  [3, '/plans'],
  [4, '/places'],
  [5, '/session/morning_2027-01-04'],
];
const TYPED = ['', 'warrior', '45', '-1', '<b>&"', '🧘'.repeat(45), ' '];

/** The controls that a finger could reach now. */
function reachable() {
  const root = [...document.querySelectorAll('[aria-modal]')].pop() ?? document.body;
  const all = root.querySelectorAll<HTMLElement>('[role][aria-label][tabindex="0"], input[dir]');
  // A browser lets only a real finger start a call.
  return [...all].filter(
    (one) => one.ariaLabel !== 'Call' && one.checkVisibility() && !one.closest('[aria-hidden=true]')
  );
}

for (const [seed, start] of WALKS) {
  test(`a random walk from ${start} meets no crash, error or dead end`, async ({ page }) => {
    test.setTimeout(60_000 + STEPS * 1000);
    await usedPhone(page);
    page.on('filechooser', (chooser) =>
      chooser.setFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') })
    );
    await page.goto(start);
    const trail: string[] = [];
    const visited = new Set();
    for (const roll of fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS })) {
      const wayOut = page.locator('[role=tab], [aria-label=Back], [aria-modal] [role=button]');
      await expect(wayOut.filter({ visible: true }).first(), trail.join(' > ')).toBeVisible();
      await expect(page.getByText('Something went wrong'), trail.join(' > ')).toHaveCount(0);
      visited.add(new URL(page.url()).pathname.split('/')[1]);

      // First a kind of control and then one of that kind, or the walk would drown in list rows.
      const chosen = await (
        await page.evaluateHandle(reachable)
      ).evaluateHandle((controls, n) => {
        const kinds = Object.values(Object.groupBy(controls, (one) => one.role + one.className));
        const kind = kinds[n % kinds.length];
        return kind[(n >> 8) % kind.length];
      }, roll);
      trail.push(await chosen.evaluate((control) => control.ariaLabel));
      if (await chosen.evaluate((control) => control.tagName === 'INPUT')) {
        await chosen.asElement()!.fill(TYPED[(roll >> 16) % TYPED.length]);
      } else await chosen.evaluate((control) => control.click());
      await page.evaluate(() => new Promise((done) => setTimeout(done, 60)));
    }
    expect(visited.size).toBeGreaterThan(1);
  });
}

test.describe('a link with an unknown id', () => {
  for (const route of ['pose', 'plan', 'session', 'routine', 'place']) {
    test(`to a ${route} gives a way on`, async ({ page }) => {
      for (const id of ['nothing', '__proto__', 'routine-x_2027-02-31', '1e999_NaN', '%3Cb%3E']) {
        await page.goto(`/${route}/${id}`);
        await expect(page.getByRole('heading', { name: 'Not found', exact: true })).toBeVisible();
      }
      await page.getByRole('button').last().click();
      await expect(page.getByRole('heading', { name: 'Not found', exact: true })).toBeHidden();
    });
  }
});
