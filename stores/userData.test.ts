import { EMPTY_USER_DATA } from '@/rules/storedData';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import {
  doneSession,
  freshStore,
  SAMPLE_DATA,
  stateAfterRestart,
  storedPlan,
  withSession,
} from '@/tests/support/storedData';

const addPlan = (id) => (data) => ({ ...data, plans: [...data.plans, storedPlan(id)] });
const planIds = ({ data }) => data.plans.map(({ id }) => id);

beforeEach(() => fakeStorage.reset());

test('a fresh install is ready and empty, and loading writes nothing', async () => {
  expect(freshStore().useUserData.getState().status).toBe('loading');
  expect(await stateAfterRestart()).toEqual({
    status: 'ready',
    data: EMPTY_USER_DATA,
    notice: null,
  });
  expect(fakeStorage.contents()).toEqual({});
});

test('two tabs keep each other’s changes', async () => {
  const [first, second] = [freshStore(), freshStore()];
  await Promise.all([first.loadUserData(), second.loadUserData()]);
  await first.changeUserData(addPlan('a'));
  await second.changeUserData(addPlan('b'));
  await first.changeUserData(addPlan('c'));
  expect(planIds(await stateAfterRestart())).toEqual(['a', 'b', 'c']);
});

test('five years of 20 daily plans fit in 2.2 million characters, in values under 40,000', async () => {
  const plans = Array.from({ length: 20 }, (_, index) => storedPlan(`${index}`.padStart(36, 'f')));
  const history = {};
  for (let day = 0; day < 1826; day += 1) {
    const date = new Date(Date.UTC(2026, 0, 1 + day)).toISOString().slice(0, 10);
    const month = (history[date.slice(0, 7)] ??= {});
    for (const { id } of plans) month[`${id}_${date}`] = doneSession(id, date);
  }
  await freshStore().changeUserData((data) => ({ ...data, plans, history }));
  expect(fakeStorage.usedSpace()).toBeLessThan(2_200_000);
  const lengths = Object.values(fakeStorage.contents()).map((value) => value.length);
  expect(Math.max(...lengths)).toBeLessThan(40_000);
  expect((await stateAfterRestart()).data.history['2028-02']).toEqual(history['2028-02']);
});

describe('with saved data', () => {
  let store;
  let saved;

  beforeEach(async () => {
    await freshStore().changeUserData(() => SAMPLE_DATA);
    saved = fakeStorage.contents();
    fakeStorage.reset(saved);
    store = freshStore();
  });

  test('a restart brings all of it back and writes nothing', async () => {
    expect(await stateAfterRestart()).toEqual({ status: 'ready', data: SAMPLE_DATA, notice: null });
    expect(fakeStorage.writtenKeys()).toEqual([]);
  });

  test('changes made before the load wait for it and run in order', async () => {
    await Promise.all([store.changeUserData(addPlan('c')), store.changeUserData(addPlan('d'))]);
    expect(planIds(await stateAfterRestart())).toEqual(['a', 'b', 'c', 'd']);
  });

  test('the store changes only after the write', async () => {
    await store.loadUserData();
    const rootWritten = [];
    store.useUserData.subscribe(() =>
      rootWritten.push(fakeStorage.writtenKeys().includes('user/1/root/a'))
    );
    await store.changeUserData(addPlan('c'));
    expect(rootWritten).toEqual([true]);
  });

  test('ticking a session unpacks and writes only its month', async () => {
    const parse = jest.spyOn(JSON, 'parse');
    await store.changeUserData((data) => withSession(data, doneSession('b', '2026-02-06')));
    const monthsParsed = parse.mock.calls.filter(([json]) => json.startsWith('[["a"'));
    parse.mockRestore();
    expect(monthsParsed).toHaveLength(1);
    expect(fakeStorage.writtenKeys()).toEqual([
      'user/1/part/2026-02/2/a',
      'user/1/part/2026-02/2/b',
      'user/1/root/a',
      'user/1/root/b',
    ]);
    expect(Object.keys(fakeStorage.contents())).toHaveLength(Object.keys(saved).length);
  });

  test('a change that changes nothing writes nothing', async () => {
    await store.changeUserData((data) => data);
    await store.changeUserData((data) => JSON.parse(JSON.stringify(data)));
    expect(fakeStorage.writtenKeys()).toEqual([]);
  });

  test('a change that throws rejects with its error and does not block the next', async () => {
    const error = new Error('refused');
    const refused = store.changeUserData(() => {
      throw error;
    });
    await expect(refused).rejects.toBe(error);
    await store.changeUserData(addPlan('c'));
    expect(planIds(store.useUserData.getState())).toEqual(['a', 'b', 'c']);
  });

  test.each([
    ['a repeated plan id', addPlan('a')],
    ['a radius of 26', (data) => ({ ...data, settings: { ...data.settings, radiusKm: 26 } })],
    ['a favourite with no time', (data) => ({ ...data, favourites: [{ poseId: 'cobra' }] })],
    [
      'a wrong session id',
      (data) => withSession(data, { ...doneSession('a', '2026-01-07'), id: 'x' }),
    ],
    ['a misfiled month', (data) => ({ ...data, history: { '2026-03': data.history['2026-01'] } })],
  ])('%s is refused before any write', async (_, change) => {
    await expect(store.changeUserData(change)).rejects.toThrow('not valid');
    expect(fakeStorage.writtenKeys()).toEqual([]);
    expect(store.useUserData.getState().data).toEqual(SAMPLE_DATA);
  });

  test('a failed read is not an empty install, and can be retried', async () => {
    fakeStorage.failReads();
    await store.loadUserData();
    expect(store.useUserData.getState().status).toBe('unreadable');
    await expect(store.changeUserData(addPlan('c'))).rejects.toThrow('could not be read');
    expect(fakeStorage.contents()).toEqual(saved);

    fakeStorage.recover();
    await store.loadUserData();
    expect(store.useUserData.getState()).toMatchObject({ status: 'ready', data: SAMPLE_DATA });
  });

  test.each(['before', 'after'])(
    'newer data that arrives %s the load is untouched',
    async (when) => {
      if (when === 'after') await store.loadUserData();
      const newer = { ...saved, 'user/2/root': 'unknown', 'user/1/root/a': 'reused' };
      fakeStorage.reset(newer);
      await expect(store.changeUserData(addPlan('c'))).rejects.toThrow('newer version');
      expect(store.useUserData.getState().status).toBe('newer');
      expect(fakeStorage.contents()).toEqual(newer);
    }
  );

  test('a notice can be dismissed, and stays away', async () => {
    fakeStorage.damage('user/1/root/a');
    await store.loadUserData();
    expect(store.useUserData.getState().notice).toMatch('damaged');
    store.dismissNotice();
    await store.changeUserData(addPlan('c'));
    expect(store.useUserData.getState().notice).toBeNull();
  });
});
