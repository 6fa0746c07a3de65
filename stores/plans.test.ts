import { momentOf } from '@/rules/days';
import { findSession } from '@/rules/schedule/sessions';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { aDraft, MONDAY } from '@/tests/support/schedule';

import { addPoseToPlan, deletePlan, newPlanId, savePlan, setPlanActive } from './plans';
import { setSessionStatus } from './sessions';
import { loadUserData, useUserData } from './userData';

const plans = () => useUserData.getState().data.plans;
const cobra = { poseId: 'cobra', holdSec: 30 };

beforeEach(() => {
  jest.useFakeTimers({ now: momentOf(MONDAY) });
  return loadUserData();
});

test('a double tap on Save makes one tidy plan', async () => {
  const id = newPlanId();
  const draft = aDraft({ name: ' Calm 🧘 ', weekdays: [5, 1, 5] });
  await Promise.all([savePlan(id, draft), savePlan(id, draft)]);
  expect(plans()).toMatchObject([{ id, name: 'Calm 🧘', weekdays: [1, 5], active: true }]);
  expect(plans()[0].versions).toHaveLength(1);
});

test('the 21st plan is refused, and the other 20 can still be edited', async () => {
  const saves = Array.from({ length: 21 }, (_, index) => savePlan(`p${index}`, aDraft()));
  await expect(saves[20]).rejects.toThrow('at most 20 plans');
  await savePlan('p0', aDraft({ name: 'Renamed' }));
  expect([plans().length, plans()[0].name]).toEqual([20, 'Renamed']);
});

test('"Add to plan" appends under the same limits as the editor', async () => {
  await savePlan('p0', aDraft({ items: Array(29).fill(cobra) }));
  await expect(addPoseToPlan('p0', { ...cobra, holdSec: 900 })).rejects.toThrow('10 to 600');
  await addPoseToPlan('p0', { poseId: 'no-longer-in-the-catalogue', holdSec: 10 });
  await expect(addPoseToPlan('p0', cobra)).rejects.toThrow('at most 30');
  expect(plans()[0].items.slice(29)).toEqual([
    { poseId: 'no-longer-in-the-catalogue', holdSec: 10, order: 29 },
  ]);
});

test('editing a paused plan leaves it paused', async () => {
  await savePlan('p0', aDraft());
  await setPlanActive('p0', false);
  await savePlan('p0', aDraft({ name: 'Renamed' }));
  expect(plans()).toMatchObject([{ active: false, versions: [{ active: false }] }]);
});

test('a deleted plan says so', async () => {
  await savePlan('p0', aDraft());
  await deletePlan('p0');
  await expect(addPoseToPlan('p0', cobra)).rejects.toThrow('has been deleted');
});

test('a failed write rejects and changes nothing', async () => {
  fakeStorage.failWrites();
  await expect(savePlan('p0', aDraft())).rejects.toThrow();
  expect(plans()).toEqual([]);
});

test('a done session is there after a restart', async () => {
  await savePlan('p0', aDraft());
  await setSessionStatus(`p0_${MONDAY}`, 'done', 90);

  jest.resetModules();
  const restarted = jest.requireActual('./userData');
  await restarted.loadUserData();
  const session = findSession(restarted.useUserData.getState().data, `p0_${MONDAY}`);
  expect(session).toMatchObject({ status: 'done', durationSec: 90 });
});
