import { findChromium } from './chromium.js';
import { installIfNeeded } from './install.mjs';
import { runTool, stopOnFailure } from './run.mjs';

function requireBrowser() {
  try {
    console.log(findChromium());
  } catch (error) {
    stopOnFailure('Finding a browser', { status: 1, error });
  }
}

const STEPS = {
  Formatting: () => runTool('prettier', ['--check', '.']),
  Lint: () => runTool('eslint', ['--max-warnings', '0', '.']),
  Types: () => runTool('typescript', ['--noEmit'], 'tsc'),
  'Jest: iOS, Android and build scripts': () => runTool('jest', []),
  Browser: requireBrowser,
  'Web build': () => import('./buildWeb.mjs'),
  'Browser tests': () => runTool('@playwright/test', ['test'], 'playwright'),
};

installIfNeeded();
for (const [title, step] of Object.entries(STEPS)) {
  console.log(`\n== ${title}`);
  await step();
}
console.log('\nAll checks passed.');
