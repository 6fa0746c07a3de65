import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { findPose } from '@/services/catalogue';
import { readResumePoint } from '@/services/resumePoint';
import { savePlan } from '@/stores/plans';
import { fakeSpeech } from '@/tests/fakes/speech';
import { itemsOf } from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';
import { passTime, restartApp } from '@/tests/support/renderApp';
import { setAppState } from '@/tests/support/returnToApp';
import { aDraft } from '@/tests/support/schedule';
import {
  isHolding,
  openSession,
  resetSound,
  SESSION_URL,
  waitUntil,
} from '@/tests/support/session';

beforeEach(resetSound);

const heading = (name) => screen.queryByRole('heading', { name });
const expectLeft = (seconds) =>
  expect(screen.getByRole('timer', { name: `${seconds} seconds left` })).toBeOnTheScreen();

async function startHolding(...poseIds) {
  await openSession(poseIds, { voice: 'brief' });
  await press('Start');
  await waitUntil(() => !!screen.queryByText('Hold now'));
  await press('Hold now');
}

test('the hold counts down, pauses and takes 15 seconds more', async () => {
  await startHolding('cat');
  await passTime(12_000);
  await press('Pause');
  await passTime(60_000);
  expectLeft(18);
  await press('Resume');
  await press('Add 15 seconds');
  await passTime(3000);
  expectLeft(30);
});

test('a tick renders the ring and not the player, which keeps the screen awake', async () => {
  await startHolding('cat');
  const renders = jest.mocked(useKeepAwake).mock.calls.length;
  expect(renders).toBeGreaterThan(0);
  await passTime(5000);
  expectLeft(25);
  expect(useKeepAwake).toHaveBeenCalledTimes(renders);
});

test('leaving the app pauses and says so, and the line is said again on Resume', async () => {
  await openSession(['cat']);
  await press('Start');
  await setAppState('background');
  expect(fakeSpeech.isBusy()).toBe(false);
  await passTime(600_000);
  await setAppState('active');
  expect(screen.getByText('Paused while you were away.')).toBeOnTheScreen();
  await press('Resume');
  expect(fakeSpeech.said).toEqual(['First, Cat.', 'First, Cat.']);
});

test('the easier version is shown on request, and the second side is mirrored', async () => {
  const { easier } = findPose('tree');
  await startHolding('tree');
  await press('Show the easier version');
  expect(screen.getByText(easier.text)).toBeOnTheScreen();
  expect(screen.getByLabelText(easier.imageDescription)).toBeOnTheScreen();
  expect(screen.queryByTestId('pose-image-mirrored')).toBeNull();
  await waitUntil(() => fakeSpeech.said.includes('Switch sides.'));
  expect(screen.getByTestId('pose-image-mirrored')).toBeOnTheScreen();
});

test('Next and Previous move by a pose, and begin with its cautions', async () => {
  await startHolding('tree', 'cat');
  await press('Next');
  expect(heading('Cat')).toBeOnTheScreen();
  await press('Previous');
  expect(heading('Tree')).toBeOnTheScreen();
  expect(screen.getByTestId('caution-box')).toBeOnTheScreen();
  expect(isHolding()).toBe(false);
});

test('after a kill the session offers to resume, until it is done', async () => {
  await startHolding('tree', 'cat');
  await passTime(25_000);
  await press('Next');
  await restartApp(SESSION_URL);
  expect(screen.getByText('You stopped at pose 2 of 2.')).toBeOnTheScreen();
  await press('Resume');
  expect(heading('Cat')).toBeOnTheScreen();
  await press('Next');
  expect((await readResumePoint()).practisedMs).toBeGreaterThan(25_000);
  await press('Mark done');
  expect(await readResumePoint()).toBeNull();
});

test('a changed plan neither disturbs the player nor is resumed at the wrong pose', async () => {
  await startHolding('tree', 'cat');
  await press('Next');
  void savePlan('p0', aDraft({ items: itemsOf('cobra') }));
  await passTime();
  expect(heading('Cat')).toBeOnTheScreen();
  await restartApp(SESSION_URL);
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  await press('Start');
  expect(heading('Cobra')).toBeOnTheScreen();
});

test('a future session is a preview', async () => {
  await openSession(['cat'], {}, '/session/p0_2027-01-06');
  await press('Start');
  await press('Next');
  expect(heading('End of the preview')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
  expect(await readResumePoint()).toBeNull();
});

test('a pose that has left the catalogue is passed over with a note', async () => {
  await openSession(['gone', 'cat']);
  await press('Start');
  expect(screen.getByText(/no longer in the catalogue/)).toBeOnTheScreen();
  expect(await waitUntil(() => !!heading('Cat'))).toBeLessThan(10);
});

test('Up next passes over a pose that is left out for the user', async () => {
  await openSession(['mountain', 'cobra', 'cat'], { conditions: ['pregnancy'] });
  await press('Start');
  await waitUntil(isHolding);
  expect(screen.getByText('Cat')).toBeOnTheScreen();
  expect(screen.queryByText('Cobra')).toBeNull();
});
