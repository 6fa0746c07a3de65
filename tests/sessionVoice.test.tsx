import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findPose } from '@/services/catalogue';
import { useUserData } from '@/stores/userData';
import { fakePlayer } from '@/tests/fakes/audio';
import { fakeSpeech } from '@/tests/fakes/speech';
import { mondayMorning } from '@/tests/support/planScreens';
import { press } from '@/tests/support/press';
import { renderApp } from '@/tests/support/renderApp';
import { MONDAY } from '@/tests/support/schedule';
import { isHolding, isOver, openSession, resetSound, waitUntil } from '@/tests/support/session';

const screenReader = jest.mocked(AccessibilityInfo.isScreenReaderEnabled);

beforeEach(() => {
  resetSound();
  screenReader.mockResolvedValue(false);
});

test('a whole routine runs to Mark done with no input', async () => {
  const id = `routine-first-steps_${MONDAY}`;
  await renderApp(`/session/${id}`, mondayMorning());
  const promised = Number(/about (\d+)/.exec(screen.getByText(/8 poses/).children.join(''))[1]);
  await press('Start');
  const seconds = await waitUntil(isOver, () => {
    if (fakeSpeech.isBusy()) expect(isHolding()).toBe(false);
  });
  expect(Math.abs(seconds / 60 / promised - 1)).toBeLessThan(0.15);
  expect(fakeSpeech.cutOff).toEqual([]);
  expect(fakeSpeech.said.filter((line) => /^(First|Next), /.test(line))).toHaveLength(8);
  expect(fakeSpeech.said).toContain('Switch sides.');
  expect(fakePlayer.play).toHaveBeenCalledTimes(9);

  await press('Mark done');
  const stored = useUserData.getState().data.history['2027-01'][id];
  expect(stored.status).toBe('done');
  expect(Math.abs(stored.durationSec - seconds)).toBeLessThanOrEqual(2);
}, 120_000);

test('a slow voice is waited for', async () => {
  fakeSpeech.behaviour = 'slow';
  await openSession(['cat'], { conditions: ['knee'] });
  await press('Start');
  await waitUntil(isHolding);
  expect(fakeSpeech.cutOff).toEqual([]);
  expect(fakeSpeech.said.join(' ')).toContain('Kneel on a folded blanket');
});

test.each(['fails', 'throws', 'mute', 'stuck'])('a voice that %s stops nothing', async (fault) => {
  fakeSpeech.behaviour = fault;
  await openSession(['cat']);
  await press('Start');
  expect(await waitUntil(isHolding)).toBeGreaterThan(25);
  await waitUntil(isOver);
});

test('with the voice turned off on the overview, steps are shown and the chime rings', async () => {
  await openSession(['cat']);
  await press('Voice off', 'radio');
  await press('Start');
  for (const step of findPose('cat').steps) await waitUntil(() => !!screen.queryByText(step));
  await waitUntil(isOver);
  expect(fakeSpeech.said).toEqual([]);
  expect(fakePlayer.play).toHaveBeenCalledTimes(1);
});

test('a screen reader gets announcements instead of a second voice', async () => {
  screenReader.mockResolvedValue(true);
  await openSession(['cat']);
  await press('Start');
  await waitUntil(isOver);
  expect(fakeSpeech.said).toEqual([]);
  for (const step of findPose('cat').steps) {
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(step, {
      queue: true,
    });
  }
});
