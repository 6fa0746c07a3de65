import { screen } from '@testing-library/react-native';

import { changeSettings } from '@/stores/settings';
import { fakePlayer } from '@/tests/fakes/audio';
import { fakeSpeech } from '@/tests/fakes/speech';

import { itemsOf, openWithPlans } from './planScreens';
import { passTime } from './renderApp';
import { MONDAY } from './schedule';

export const SESSION_URL = `/session/p0_${MONDAY}`;

export function resetSound() {
  fakeSpeech.reset();
  fakePlayer.play.mockClear();
}

export async function openSession(poseIds: string[], settings = {}, url = SESSION_URL) {
  await openWithPlans(url, { items: itemsOf(...poseIds) });
  void changeSettings(settings);
  await passTime();
}

export const isHolding = () => screen.queryByText('Hold') !== null;
export const isOver = () => screen.queryByText('Practice complete') !== null;

/** Lets the clock run, with no input, and returns the seconds that it took. */
export async function waitUntil(reached: () => boolean, eachSecond = () => {}) {
  for (let seconds = 0; seconds < 1800; seconds++) {
    if (reached()) return seconds;
    await passTime(1000);
    eachSecond();
  }
  throw new Error('The session did not get there in half an hour.');
}
