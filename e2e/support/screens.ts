import type { Page } from '@playwright/test';

import stored from '../../tests/fixtures/storedFormat1.json';
import { rssOf } from '../../tests/fakes/rss';

const FEED = rssOf({ title: 'Five stretches for a stiff morning' }, { title: 'How to breathe' });
const BERLIN = { latitude: 52.52, longitude: 13.405 };

/** A phone in Berlin on Monday 4 January 2027, which has been in use for some weeks. */
export async function usedPhone(page: Page) {
  await page.clock.setFixedTime('2027-01-04T06:00:00Z');
  await page.context().grantPermissions(['geolocation', 'clipboard-write']);
  await page.context().setGeolocation(BERLIN);
  await page.route('**/rss/search?*', (route) => route.fulfill({ body: FEED }));
  await page.addInitScript((entries) => {
    window.open = () => null;
    if (localStorage.length === 0)
      entries.forEach(([key, text]) => localStorage.setItem(key, text));
  }, Object.entries(stored.storage));
}

/** Every screen and dialog: its address, the controls that lead on to it, and words that it shows last. */
export const SCREENS: Record<
  string,
  [address: string, presses: (string | RegExp)[], shows: string | RegExp]
> = {
  poses: ['/', [], 'Favourites'],
  filters: ['/', ['Filters'], 'Body area'],
  pose: ['/pose/triangle', [], 'Common mistakes'],
  mudra: ['/pose/chin-mudra', [], 'Common mistakes'],
  picture: ['/pose/cobra', [/^Enlarge picture/], 'Cobra'],
  'add to plan': ['/pose/cobra', ['Add to plan'], /^Choose a plan/],
  calendar: ['/calendar', [], 'Minutes per week'],
  plans: ['/plans', [], 'Start from a routine'],
  'delete plan': ['/plans', [/^Delete Morning/], 'Pause instead'],
  editor: ['/plan/morning', [], 'Add poses'],
  'course editor': ['/plan/course', [], /^The course sets/],
  'add poses': ['/plan/morning', ['Add poses'], 'Tap poses to choose them'],
  routines: ['/routines', [], 'Routines'],
  routine: ['/routine/first-steps', [], 'Practise now'],
  schedule: ['/routine/first-steps', ['Schedule'], 'Add plan'],
  course: ['/routines', [/ of \d+ done$/], 'Open calendar'],
  overview: ['/session/morning_2027-01-04', [], /poses · about/],
  cautions: ['/session/morning_2027-01-04', ['Start', 'Next'], 'Cautions'],
  end: ['/session/morning_2027-01-04', ['Start', 'Next', 'Next', 'Next'], 'Practice complete'],
  places: ['/places', [], 'Sample Sunrise Yoga'],
  map: ['/places', ['Map'], 'Map unavailable'],
  place: ['/places', [/^Sample Sunrise Yoga/], 'Directions'],
  news: ['/news', [], 'How to breathe'],
  settings: ['/settings', [], 'Export data'],
  restore: ['/settings', [/^Restore from a file/], 'Restore this backup?'],
  conditions: ['/conditions', [], 'Plans to review'],
  about: ['/about', [], 'Sample data'],
  'not found': ['/nowhere', [], 'There is no such page'],
};

export async function showScreen(page: Page, name: string) {
  const [address, presses, shows] = SCREENS[name];
  const backup = { name: 'copy', mimeType: '', buffer: Buffer.from(stored.backup) };
  if (name === 'restore') page.once('filechooser', (chooser) => chooser.setFiles(backup));
  await page.goto(address);
  for (const label of presses)
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).first().click();
  await page.getByText(shows, { exact: true }).filter({ visible: true }).last().waitFor();
}
