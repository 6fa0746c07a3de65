import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActivityIndicator, Dimensions, ScrollView } from 'react-native';

import { TYPING_PAUSE_MS } from '@/hooks/useHeldWhileTyping';
import { rowsBelow, rowsOnScreen, typeQuery } from '@/tests/support/poseList';
import { press } from '@/tests/support/press';
import { passTime, renderApp } from '@/tests/support/renderApp';

const HIDDEN_TOO = { includeHiddenElements: true };
const calendarDays = () => screen.queryAllByTestId(/^day-/, HIDDEN_TOO);
const field = () => screen.getByTestId('pose-search');
const resize = (height, fontScale = 1) =>
  act(() => Dimensions.set({ window: { width: 390, height, scale: 2, fontScale } }));

test('the rows on screen follow each key, and those below wait for a pause', async () => {
  await renderApp('/');
  const before = rowsBelow();
  for (const text of ['war', 'warr', 'warrior 2']) {
    typeQuery(text);
    expect(rowsOnScreen()[0].nameEnglish).toMatch(/^Warrior/);
    await passTime(TYPING_PAUSE_MS - 1);
    expect(rowsBelow()).toBe(before);
  }
  await passTime(1);
  expect(rowsBelow()).toEqual([]);
});

test('a filter changes the rows below without a pause', async () => {
  await renderApp('/');
  await press('Advanced', 'checkbox');
  expect(new Set(rowsBelow().map((pose) => pose.difficulty))).toEqual(new Set(['advanced']));
});

test.each([
  [844, 1, 6],
  [1366, 1, 11],
  [844, 2, 3],
  [200, 1, 1],
])('a screen %i high at text scale %i redraws %i rows at once', async (height, scale, rows) => {
  await renderApp('/');
  resize(height, scale);
  typeQuery('s');
  expect(rowsOnScreen()).toHaveLength(rows);
});

test('once the list is laid out, it draws three screens of rows and no more', async () => {
  await renderApp('/');
  resize(844);
  const [list] = screen.UNSAFE_getAllByType(ScrollView);
  fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } });
  fireEvent(list, 'contentSizeChange', 390, 16_000);
  for (let batch = 0; batch < 10; batch++) await passTime(50);
  expect(screen.getAllByTestId('pose-row').length).toBe(21);
});

test('the other tabs are not drawn ahead until the search field is left', async () => {
  await renderApp('/');
  fireEvent(field(), 'focus');
  await passTime(5000);
  expect(calendarDays()).toHaveLength(0);

  fireEvent(field(), 'blur');
  await passTime(5000);
  expect(calendarDays()).not.toHaveLength(0);

  fireEvent(field(), 'focus');
  await passTime(5000);
  expect(calendarDays()).not.toHaveLength(0);
});

test('a tab that has been in front stays drawn during a search', async () => {
  await renderApp('/calendar');
  const [day] = calendarDays();
  await press('Poses', 'tab');
  fireEvent(field(), 'focus');
  await passTime(5000);
  expect(calendarDays()[0] === day).toBe(true);
});

test('nothing spins in a tab that is drawn ahead', async () => {
  await renderApp('/');
  await passTime(5000);
  const spinning = screen
    .UNSAFE_getAllByType(ActivityIndicator)
    .map(({ props }) => props.animating);
  expect(new Set(spinning)).toEqual(new Set([false]));
});
