const { statSync } = require('node:fs');
const path = require('node:path');

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

const HELP = `The browser tests need Chromium or Chrome. Get one in any of these ways:
  Debian    sudo apt-get install chromium
  macOS     brew install --cask google-chrome
  Windows   winget install Google.Chrome
  Anywhere  npx playwright install chromium
Or set CHROMIUM_PATH to the browser's executable.`;

const isFile = (file) => statSync(file, { throwIfNoEntry: false })?.isFile() ?? false;

function candidates(env) {
  const folders = (env.PATH ?? '').split(path.delimiter).filter(Boolean);
  const suffix = process.platform === 'win32' ? '.exe' : '';
  const windowsRoots = [env.PROGRAMFILES, env['PROGRAMFILES(X86)'], env.LOCALAPPDATA];
  return [
    ...COMMANDS.flatMap((name) => folders.map((folder) => path.join(folder, name + suffix))),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/opt/google/chrome/chrome',
    '/snap/bin/chromium',
    ...windowsRoots
      .filter(Boolean)
      .map((root) => path.join(root, 'Google/Chrome/Application/chrome.exe')),
    require('@playwright/test').chromium.executablePath(),
  ];
}

/** The browser's executable. Throws an error that says how to get one if there is none. */
function findChromium(env = process.env) {
  const chosen = env.CHROMIUM_PATH;
  const found = (chosen ? [chosen] : candidates(env)).find(isFile);
  if (found) return found;
  throw new Error(chosen ? `CHROMIUM_PATH is not a file: ${chosen}\n${HELP}` : HELP);
}

module.exports = { findChromium };
