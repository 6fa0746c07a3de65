import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from './chromium';

const folder = mkdtempSync(path.join(tmpdir(), 'browser-'));
const onPath = path.join(folder, process.platform === 'win32' ? 'chromium.exe' : 'chromium');
const chosen = path.join(folder, 'my browser');

beforeAll(() => [onPath, chosen].forEach((file) => writeFileSync(file, '')));
afterAll(() => rmSync(folder, { recursive: true }));

test('finds a browser on PATH', () => {
  expect(findChromium({ PATH: folder })).toBe(onPath);
});

test('prefers CHROMIUM_PATH', () => {
  expect(findChromium({ PATH: folder, CHROMIUM_PATH: chosen })).toBe(chosen);
});

test('says how to get a browser when CHROMIUM_PATH is wrong', () => {
  expect(() => findChromium({ PATH: folder, CHROMIUM_PATH: folder })).toThrow(
    /CHROMIUM_PATH is not a file[^]*install chromium/
  );
});
