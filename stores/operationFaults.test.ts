import { momentOf } from '@/rules/days';
import { wantedReminders } from '@/rules/reminders/wanted';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { fakeNotifications } from '@/tests/fakes/notifications';
import { storage } from '@/tests/fixtures/storedFormat1.json';
import { resetStores } from '@/tests/setup/zustand';
import { aDraft, MONDAY } from '@/tests/support/schedule';
import { SAMPLE_DATA } from '@/tests/support/storedData';

import { clearFavourites, toggleFavourite } from './favourites';
import { addPoseToPlan, deletePlan, savePlan, setPlanActive } from './plans';
import { syncReminders } from './reminders';
import { toggleSavedStory } from './savedStories';
import { setSessionStatus } from './sessions';
import { changeSettings, toggleCondition } from './settings';
import { changeUserData, loadUserData, useUserData } from './userData';

const OPERATIONS = {
  'creating a plan': () => savePlan('new', aDraft()),
  'editing a plan': () => savePlan('morning', aDraft({ weekdays: [2, 4] })),
  'adding a pose': () => addPoseToPlan('morning', { poseId: 'cat', holdSec: 30 }),
  'pausing a plan': () => setPlanActive('morning', false),
  'deleting a plan': () => deletePlan('morning'),
  'marking done': () => setSessionStatus(`morning_${MONDAY}`, 'done', 300),
  'skipping a later session': () => setSessionStatus('morning_2027-02-03', 'skipped'),
  'undoing a tick': () => setSessionStatus('morning_2026-12-14', 'pending'),
  'switching reminders off': () => changeSettings({ notificationsOn: false }),
  'ticking a condition': () => toggleCondition('hip'),
  'starring a pose': () => toggleFavourite('tree'),
  'clearing favourites': clearFavourites,
  'saving a story': () => toggleSavedStory(SAMPLE_DATA.savedStories[0]),
  'restoring a backup': () => changeUserData(() => SAMPLE_DATA),
};

/** Each takes a count from 1, and the last count used is one that does no harm. */
const FAULTS = {
  'a stop at each write': (nth) => fakeStorage.stopAtWrite(nth),
  'writes that fail from each one on': (nth) => {
    const before = fakeStorage.writtenKeys().length;
    fakeStorage.failWrites(() => fakeStorage.writtenKeys().length - before + 1 >= nth);
  },
  'storage that is nearly full': (nth) => fakeStorage.fillUp((nth - 1) * 600),
};
const MOST_WRITES = 40;

async function launch() {
  fakeStorage.recover();
  resetStores();
  await loadUserData();
  await syncReminders();
  return useUserData.getState();
}

async function install() {
  fakeStorage.reset(storage);
  fakeNotifications.reset();
  return (await launch()).data;
}

beforeEach(() => jest.useFakeTimers({ now: momentOf(MONDAY, '06:00') }));

describe.each(Object.entries(OPERATIONS))('%s', (_, operate) => {
  test.each(Object.entries(FAULTS))('survives %s, and orphans no reminder', async (__, strike) => {
    const before = await install();
    await operate();
    const after = (await launch()).data;
    expect(after).not.toEqual(before);

    const outcomes = new Set();
    for (let nth = 1; nth <= MOST_WRITES; nth++) {
      await install();
      strike(nth);
      const saved = await operate().then(
        () => true,
        () => false
      );
      await syncReminders();
      outcomes.add(saved);

      const { data, notice } = await launch();
      expect({ data, notice }).toEqual({ data: saved ? after : before, notice: null });
      const pending = fakeNotifications.pending().map(({ identifier }) => identifier);
      const wanted = wantedReminders(data, 'granted', new Date()).map(({ id }) => id);
      expect(pending.sort()).toEqual(wanted.sort());
    }
    expect([...outcomes]).toEqual([false, true]);
  });
});
