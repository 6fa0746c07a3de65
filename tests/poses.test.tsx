import { screen, within } from '@testing-library/react-native';

import { TYPING_PAUSE_MS } from '@/hooks/useHeldWhileTyping';
import { CONDITION_NAMES } from '@/rules/conditions';
import { CATALOGUE, findPose } from '@/services/catalogue';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { rowsBelow, rowsOnScreen, typeQuery } from '@/tests/support/poseList';
import { press } from '@/tests/support/press';
import { passTime, renderApp, restartApp } from '@/tests/support/renderApp';

const listed = () => [...rowsOnScreen(), ...rowsBelow()];

async function search(text) {
  typeQuery(text);
  await passTime(TYPING_PAUSE_MS);
}

test('Acceptance check 2: Pose search', async () => {
  await renderApp('/');
  await search('bhuj');
  expect(listed()[0].nameSanskrit).toBe('Bhujangasana');
  for (const pose of listed()) expect([pose.nameSanskrit, ...pose.aliases].join()).toMatch(/bhuj/i);

  await press('Erase search text');
  await passTime(TYPING_PAUSE_MS);
  expect(listed()).toEqual(CATALOGUE.filter((pose) => pose.kind === 'pose'));
});

test('Acceptance check 3: Caution box', async () => {
  await renderApp('/pose/cobra');
  const box = within(screen.getByTestId('caution-box'));
  const { cautions } = findPose('cobra');
  expect(cautions.length).toBeGreaterThan(1);
  for (const { condition } of cautions) {
    expect(box.getByText(new RegExp(CONDITION_NAMES[condition]))).toBeOnTheScreen();
  }

  await renderApp('/pose/mountain');
  expect(screen.getByText('Tadasana')).toBeOnTheScreen();
  expect(screen.queryByTestId('caution-box')).toBeNull();
});

test('nonsense says "No poses match", and its button restores the list', async () => {
  await renderApp('/');
  await search('qqzzx');
  expect(screen.getByText('No poses match')).toBeOnTheScreen();
  await press('Clear search');
  expect(screen.getAllByTestId('pose-row').length).toBeGreaterThan(4);
});

test('a favourite survives a restart and can be filtered for', async () => {
  await renderApp('/pose/cobra');
  await press('Favourite');
  await restartApp('/');
  await press('Favourites', 'checkbox');
  expect(listed().map((pose) => pose.id)).toEqual(['cobra']);
});

test('a favourite that cannot be stored says so, and is not shown as stored', async () => {
  await renderApp('/pose/cobra');
  fakeStorage.failWrites();
  await press('Favourite');
  expect(screen.getByTestId('toast')).toBeOnTheScreen();
  expect(screen.queryByText('Favourited')).toBeNull();
});

test.each(['/pose/nothing', '/session/nothing', '/no/such/page'])(
  '%s gives a friendly screen with a way on',
  async (url) => {
    await renderApp(url);
    await press(/Browse poses|Open calendar/);
    expect(screen.getByRole('tab', { selected: true })).toBeOnTheScreen();
  }
);

test('matches in the other segment or behind a filter are pointed to', async () => {
  await renderApp('/');
  await search('jnana');
  await press('Show mudras');
  expect(listed()[0].id).toBe('jnana-mudra');

  await press('Advanced', 'checkbox');
  expect(screen.getByText(/hidden by filters/)).toBeOnTheScreen();
  await press('Clear filters');
  expect(listed()[0].id).toBe('jnana-mudra');
});

test('lesser matches in the other segment are counted on it, with no banner', async () => {
  await renderApp('/');
  await search('lotus');
  expect(screen.queryByText(/among mudras/)).toBeNull();
  await press('Mudras (1)', 'radio');
  expect(listed().map((pose) => pose.id)).toEqual(['padma-mudra']);

  await press('Erase search text');
  expect(screen.getByRole('radio', { name: 'Poses' })).toBeOnTheScreen();
});

test('position and body area narrow the list together', async () => {
  await renderApp('/');
  await press('Filters');
  await press('Seated', 'checkbox');
  await press('Hamstrings', 'checkbox');
  await press('Done');
  const ids = listed().map((pose) => pose.id);
  expect(ids).toContain('seated-forward-bend');
  expect(ids).not.toContain('standing-forward-bend');
  expect(ids).not.toContain('easy-pose');
});

test('My conditions, set from the caution box, offer another pose and mark and hide rows', async () => {
  await renderApp('/pose/cobra');
  await press('Set My conditions');
  await press('Pregnancy', 'checkbox');
  await press('Done');
  const box = within(screen.getByTestId('caution-box'));
  expect(box.getByText('For you: avoid this one')).toBeOnTheScreen();
  await press(/^Try instead/, 'link');
  expect(screen).not.toHavePathname('/pose/cobra');
  expect(screen.queryByText(/^For you/)).toBeNull();

  await restartApp('/');
  await search('cobra');
  expect(within(screen.getAllByTestId('pose-row')[0]).getByText('Avoid')).toBeOnTheScreen();
  await press('Filters');
  await press('Hide poses to avoid', 'checkbox');
  await press('Done');
  expect(listed()).not.toContain(findPose('cobra'));
  expect(screen.getByText(/to avoid with your conditions/)).toBeOnTheScreen();
});

test('My conditions is reached from Settings', async () => {
  await renderApp('/calendar');
  await press('Settings');
  await press(/^My conditions/);
  await press('Glaucoma', 'checkbox');
  await press('Done');
  expect(screen.getByRole('button', { name: 'My conditions, Glaucoma' })).toBeOnTheScreen();
});

test('the other side mirrors the picture and the steps', async () => {
  await renderApp('/pose/triangle');
  expect(screen.getByText(/^Turn your right foot out/)).toBeOnTheScreen();
  expect(screen.queryAllByTestId('pose-image-mirrored')).toEqual([]);
  await press('Left side', 'radio');
  expect(screen.getByText(/^Turn your left foot out/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('pose-image-mirrored')).not.toEqual([]);
});

test('a mudra shows its suggested minutes, and its picture opens full screen', async () => {
  await renderApp('/pose/jnana-mudra');
  const { suggestedMinutes, nameEnglish } = findPose('jnana-mudra');
  expect(screen.getByText(`Suggested: ${suggestedMinutes} minutes`)).toBeOnTheScreen();
  await press(/^Enlarge picture/);
  expect(screen.getByLabelText(nameEnglish)).toBeOnTheScreen();
});
