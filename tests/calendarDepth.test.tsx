import { act, screen, within } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { fullHistory } from '@/bench/history';
import { savePlan } from '@/stores/plans';
import { changeUserData, useUserData } from '@/stores/userData';
import { press } from '@/tests/support/press';
import { passTime, renderApp, restartApp } from '@/tests/support/renderApp';
import { aDraft, MONDAY } from '@/tests/support/schedule';
import { doneSession, withSession } from '@/tests/support/storedData';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

const dotOn = (day) => within(screen.getByTestId(`day-${day}`)).getByTestId(/^dot-/).props.testID;
const todayCard = () => screen.getByTestId('today-card');
const mountain = (holdSec) => [{ poseId: 'mountain', holdSec }];

beforeEach(() => getCalendars.mockReturnValue([{ firstWeekday: 2 }]));

async function openWith(save, now = new Date(2027, 0, 4, 6)) {
  await renderApp('/calendar', { now });
  await act(async () => void save());
  await passTime();
}
const morning = () => savePlan('p', aDraft({ items: mountain(275) }));

test("today's card starts the session and names the next", async () => {
  await openWith(morning);
  expect(todayCard()).toHaveTextContent(/Next: Morning, Wednesday 6 January at 07:00/);
  await press('Start Morning');
  expect(screen).toHavePathname(`/session/p_${MONDAY}`);
});

test('a skip can be undone, today and on a future day', async () => {
  await openWith(morning);
  await press('Skip: Morning');
  expect(dotOn(MONDAY)).toBe('dot-skipped');
  expect(todayCard()).toHaveTextContent(/Rest day/);
  await press('Undo skip: Morning');
  expect(dotOn(MONDAY)).toBe('dot-pending');

  await press(/^Wednesday 6 January/, 'radio');
  await press('Skip: Morning');
  expect(todayCard()).toHaveTextContent(/Next: Morning, Friday 8 January/);
  await press('Undo skip: Morning');
  expect(dotOn('2027-01-06')).toBe('dot-pending');
});

test("a tick counts the plan's estimate, which a later edit leaves alone", async () => {
  await openWith(morning);
  await press('Done: Morning', 'checkbox');
  expect(todayCard()).toHaveTextContent(/Practice done/);
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  const label = screen.getByLabelText(/^This week, [56] minutes/).props['aria-label'];
  void savePlan('p', aDraft({ items: mountain(600) }));
  await passTime();
  expect(useUserData.getState().data.plans[0].items[0].holdSec).toBe(600);
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('practice outside a plan counts, and has no Skip', async () => {
  await openWith(() =>
    changeUserData((data) => withSession(data, doneSession('routine-back', MONDAY)))
  );
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week, 10 minutes')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Skip/ })).toBeNull();
  await press(/^Done: /, 'checkbox');
  expect(screen.queryByTestId('session-row')).toBeNull();
});

test.each([
  [1, 'Sun', '3 January'],
  [2, 'Mon', '4 January'],
  [7, 'Sat', '2 January'],
  [null, 'Mon', '4 January'],
])("the device's first weekday %s starts the week on %s", async (firstWeekday, name, date) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  await openWith(morning, new Date(2027, 0, 11, 6));
  const [first] = screen.getAllByText(/^(Mon|Sat|Sun)$/, { includeHiddenElements: true });
  expect(first).toHaveTextContent(name);
  expect(screen.getByLabelText(`Week of ${date}, 0 minutes`)).toBeOnTheScreen();
});

test('reopened after four days, it shows the new today and what was missed', async () => {
  await openWith(morning);
  await press('Done: Morning', 'checkbox');
  await restartApp('/calendar', { now: new Date(2027, 0, 8, 6) });
  expect(screen.getByRole('heading', { name: 'Friday 8 January' })).toBeOnTheScreen();
  expect([MONDAY, '2027-01-06', '2027-01-08'].map(dotOn)).toEqual([
    'dot-done',
    'dot-missed',
    'dot-pending',
  ]);
  expect(screen.getByText('Practise to start a streak')).toBeOnTheScreen();
  await press('Start Morning');
  expect(screen).toHavePathname('/session/p_2027-01-08');
});

test('a long streak is counted to its start, and every row follows the chosen day', async () => {
  await openWith(() => changeUserData(() => fullHistory('2026-09-26', MONDAY)));
  expect(await screen.findByText('100-day streak')).toBeOnTheScreen();
  await press('Previous month');
  expect(screen.getAllByText('Completed')).toHaveLength(20);
}, 30_000);

test('the grid follows Today, and a midnight that starts a new month', async () => {
  await renderApp('/calendar', { now: new Date(2027, 0, 31, 23, 59) });
  for (const label of ['Previous month', 'Previous month']) await press(label);
  expect(screen.getByTestId('day-2026-11-30')).toBeOnTheScreen();
  await press('Today');
  expect(screen.getByLabelText(/^Today, Sunday 31 January/)).toBeOnTheScreen();
  await passTime(120_000);
  expect(screen.getByLabelText(/^Today, Monday 1 February/)).toBeOnTheScreen();
});
