import { expectAxeToPassInBothThemes } from './support/axe';
import { SCREENS, showScreen, usedPhone } from './support/screens';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => usedPhone(page));

/** What sticks out of the screen, words cut off by a box, and a page left with no room to scroll. */
function layoutFaults() {
  const faults = [];
  const root = [...document.querySelectorAll('[aria-modal]')].pop() ?? document.body;
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  for (const element of root.querySelectorAll('[dir=auto], [tabindex="0"], input, select')) {
    if (!isShown(element)) continue;
    const name = element.ariaLabel ?? element.textContent;
    const box = element.getBoundingClientRect();
    let [scrollsX, scrollsY, isForReaders] = [false, false, false];
    const cuts = [];
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(outer);
      const frame = outer.getBoundingClientRect();
      isForReaders ||= frame.width === 1;
      scrollsX ||= overflowX === 'auto';
      scrollsY ||= overflowY === 'auto';
      const holds = outer.matches('[tabindex="0"], [data-testid=pose-row], #root');
      if (!scrollsX && (holds || overflowX === 'hidden'))
        cuts.push(box.right - frame.right, frame.left - box.left);
      if (!scrollsY && (holds || overflowY === 'hidden'))
        cuts.push(box.bottom - frame.bottom, frame.top - box.top);
      if (overflowY === 'auto' && frame.height < 100 && outer.scrollHeight > 200)
        faults.push('no room to scroll');
    }
    if (!isForReaders && Math.max(...cuts) > 1) faults.push(`sticks out: ${name}`);
  }
  return [...new Set(faults)];
}

for (const name of Object.keys(SCREENS)) {
  test(`${name}: passes axe in both themes, and holds at other sizes`, async ({ page }) => {
    await showScreen(page, name);
    await expectAxeToPassInBothThemes(page);
    for (const size of [
      { width: 320, height: 568 },
      { width: 1024, height: 1366 },
    ]) {
      await page.setViewportSize(size);
      await expect
        .configure({ soft: true, timeout: 3000 })
        .poll(() => page.evaluate(layoutFaults), `${size.width} wide`)
        .toEqual([]);
    }

    await page.setViewportSize({ width: 360, height: 740 });
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.evaluate(() => localStorage.clear());
    await showScreen(page, name);
    await expect.poll(() => page.evaluate(layoutFaults), '200% text').toEqual([]);
  });
}
