import fc from 'fast-check';

import { EMPTY_USER_DATA } from '@/rules/storedData';
import { seal } from '@/services/storage/seal';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { doneSession, SAMPLE_DATA, storedPlan, withSession } from '@/tests/support/storedData';

import { changeUserData, dismissNotice, loadUserData, useUserData } from './userData';

const ticked = withSession(SAMPLE_DATA, doneSession('b', '2026-02-06'));
const withOnePlan = (id, date) =>
  withSession({ ...SAMPLE_DATA, plans: [storedPlan(id)], history: {} }, doneSession(id, date));

const OPERATIONS = [
  ['the first change', EMPTY_USER_DATA, SAMPLE_DATA],
  ['ticking a session', SAMPLE_DATA, ticked],
  ['deleting a plan with its history', SAMPLE_DATA, withOnePlan('b', '2026-02-04')],
  ['replacing everything', SAMPLE_DATA, { ...withOnePlan('z', '2025-06-02'), favourites: [] }],
];

/** A load reads everything from storage again, as a restart does. */
async function reload() {
  fakeStorage.recover();
  dismissNotice();
  await loadUserData();
  return useUserData.getState();
}

async function startWith(data) {
  fakeStorage.reset();
  await reload();
  await changeUserData(() => data);
  return fakeStorage.contents();
}

const trySaving = (data) =>
  changeUserData(() => data).then(
    () => true,
    () => false
  );
const setAside = () =>
  Object.entries(fakeStorage.contents())
    .filter(([key]) => key.startsWith('set-aside/'))
    .map(([, value]) => value);

describe.each(OPERATIONS)('%s', (_, before, after) => {
  async function expectWhole(saved) {
    const data = saved ? after : before;
    expect(useUserData.getState().data).toEqual(data);
    expect(await reload()).toEqual({ status: 'ready', data, notice: null });
    await changeUserData(() => after);
    expect((await reload()).data).toEqual(after);
  }

  test('is whole or undone after a stop at every write', async () => {
    const outcomes = new Set();
    for (let nth = 1, stopped = true; stopped; nth += 1) {
      await startWith(before);
      fakeStorage.stopAtWrite(nth);
      const saved = await trySaving(after);
      stopped = fakeStorage.hasStopped();
      outcomes.add(saved);
      await expectWhole(saved);
    }
    expect([...outcomes]).toEqual([false, true]);
  });

  test('is whole or undone when any one key cannot be written', async () => {
    fakeStorage.reset(await startWith(before));
    await changeUserData(() => after);
    for (const failing of fakeStorage.writtenKeys()) {
      await startWith(before);
      fakeStorage.failWrites((key) => key === failing);
      await expectWhole(await trySaving(after));
    }
  });

  test('is whole or undone however little room is left', async () => {
    const outcomes = new Set();
    for (let spare = 0; spare < 4000; spare += 97) {
      await startWith(before);
      fakeStorage.fillUp(spare);
      const saved = await trySaving(after);
      outcomes.add(saved);
      await expectWhole(saved);
    }
    expect([...outcomes]).toEqual([false, true]);
  });
});

test('full storage drops the caches and tries again, then says that it is full', async () => {
  fakeStorage.reset({ ...(await startWith(SAMPLE_DATA)), 'cache/news': 'x'.repeat(2000) });
  fakeStorage.fillUp();
  await changeUserData(() => ticked);
  expect(fakeStorage.contents()['cache/news']).toBeUndefined();

  fakeStorage.fillUp();
  await expect(changeUserData(() => SAMPLE_DATA)).rejects.toMatchObject({
    title: 'Storage is full',
  });
  expect((await reload()).data).toEqual(ticked);
});

test.each([
  ['cut short', (value) => value.slice(0, -3)],
  ['emptied', () => ''],
  ['changed in one letter', (value) => value.replace(/"./, '"~')],
  ['replaced by other JSON', () => '{"plans":[]}'],
])('any one key %s is set aside, with a notice and nothing lost', async (_, mangle) => {
  const saved = await startWith(SAMPLE_DATA);
  for (const [key, value] of Object.entries(saved)) {
    fakeStorage.reset(saved);
    fakeStorage.damage(key, mangle(value));
    expect((await reload()).data).toEqual(SAMPLE_DATA);
    expect(useUserData.getState().notice).toMatch('last good copy');
    expect(setAside()).toEqual([mangle(value)]);
    expect(fakeStorage.contents()).toMatchObject(saved);
    expect((await reload()).notice).toBeNull();
  }
});

test('any one key that goes missing is restored', async () => {
  const saved = await startWith(SAMPLE_DATA);
  for (const key of Object.keys(saved)) {
    fakeStorage.reset(saved);
    fakeStorage.damage(key, null);
    expect((await reload()).data).toEqual(SAMPLE_DATA);
    expect(fakeStorage.contents()).toEqual(saved);
  }
});

test('with both roots damaged, the parts are found again', async () => {
  await startWith(SAMPLE_DATA);
  await changeUserData(() => ticked);
  fakeStorage.damage('user/1/root/a');
  fakeStorage.damage('user/1/root/b');
  expect((await reload()).data).toEqual(ticked);
});

test('a part with no good copy is named, set aside, and costs no other part', async () => {
  await startWith(SAMPLE_DATA);
  const wrongShape = seal('[{"poseId":7}]');
  fakeStorage.damage('user/1/part/favourites/1/a', wrongShape);
  fakeStorage.damage('user/1/part/favourites/1/b', 'noise');
  const { data, notice } = await reload();
  expect(data).toEqual({ ...SAMPLE_DATA, favourites: [] });
  expect(notice).toMatch('could not be recovered (favourites)');
  expect(setAside()).toEqual([wrongShape, 'noise']);
});

test('damage that cannot be set aside is not overwritten', async () => {
  await startWith(SAMPLE_DATA);
  fakeStorage.damage('user/1/root/a');
  const damaged = fakeStorage.contents();
  fakeStorage.failWrites((key) => key.startsWith('set-aside/'));
  expect(await trySaving(ticked)).toBe(false);
  expect(useUserData.getState()).toMatchObject({ status: 'ready', data: SAMPLE_DATA });
  expect(fakeStorage.contents()).toEqual(damaged);
});

test('seeded runs of changes, damage and stops during repair keep the last saved state', async () => {
  const step = fc.record({
    next: fc.constantFrom(EMPTY_USER_DATA, ...OPERATIONS.map(([, , after]) => after)),
    stopChangeAt: fc.integer({ min: 1, max: 20 }),
    stopRepairAt: fc.integer({ min: 1, max: 4 }),
    damagedKey: fc.nat(),
  });
  const run = async (steps) => {
    let expected = SAMPLE_DATA;
    await startWith(expected);
    for (const { next, stopChangeAt, stopRepairAt, damagedKey } of steps) {
      const keys = Object.keys(fakeStorage.contents()).filter((key) => key.startsWith('user/'));
      fakeStorage.damage(keys[damagedKey % keys.length]);
      fakeStorage.stopAtWrite(stopRepairAt);
      await loadUserData();
      expect((await reload()).data).toEqual(expected);

      fakeStorage.stopAtWrite(stopChangeAt);
      if (await trySaving(next)) expected = next;
      expect((await reload()).data).toEqual(expected);
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step), run), { seed: 7, numRuns: 50 });
});
