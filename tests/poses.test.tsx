import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { CONDITION_NAMES } from '@/rules/conditions';
import { CATALOGUE, findPose } from '@/services/catalogue';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { press } from '@/tests/support/press';
import { renderApp, restartApp } from '@/tests/support/renderApp';

const listed = () => screen.UNSAFE_getByType(FlatList).props.data;
const search = (text) => fireEvent.changeText(screen.getByTestId('pose-search'), text);

test('Acceptance check 2: Pose search', async () => {
  await renderApp('/');
  search('bhuj');
  expect(listed()[0].nameSanskrit).toBe('Bhujangasana');
  for (const pose of listed()) expect([pose.nameSanskrit, ...pose.aliases].join()).toMatch(/bhuj/i);

  await press('Erase search text');
  expect(listed()).toEqual(CATALOGUE.filter((pose) => pose.kind === 'pose'));
});

test('Acceptance check 3: Caution box', async () => {
  await renderApp('/pose/cobra');
  const box = within(screen.getByTestId('caution-box'));
  const { cautions } = findPose('cobra');
  expect(cautions.length).toBeGreaterThan(1);
  for (const { condition } of cautions) {
    expect(box.getByText(CONDITION_NAMES[condition])).toBeOnTheScreen();
  }

  await renderApp('/pose/mountain');
  expect(screen.getByText('Tadasana')).toBeOnTheScreen();
  expect(screen.queryByTestId('caution-box')).toBeNull();
});

test('nonsense says "No poses match", and its button restores the list', async () => {
  await renderApp('/');
  search('qqzzx');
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
