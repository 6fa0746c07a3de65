import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { freshStore, stateAfterRestart, storedPlan } from '@/tests/support/storedData';

jest.mock('./tabs', () => jest.requireActual('./tabs.web'));

const storageListeners = [];
const addPlan = (id) => (data) => ({ ...data, plans: [...data.plans, storedPlan(id)] });
let lockReleased = Promise.resolve();

beforeEach(() => {
  fakeStorage.reset();
  storageListeners.length = 0;
  const request = (_, task) => (lockReleased = lockReleased.then(task));
  Object.defineProperty(globalThis, 'navigator', {
    value: { locks: { request } },
    configurable: true,
  });
  globalThis.addEventListener = (_, listener) => storageListeners.push(listener);
});

afterEach(() => lockReleased);

test('two tabs that save at the same moment both keep their change', async () => {
  const [first, second] = [freshStore(), freshStore()];
  await Promise.all([first.changeUserData(addPlan('a')), second.changeUserData(addPlan('b'))]);
  expect((await stateAfterRestart()).data.plans).toEqual([storedPlan('a'), storedPlan('b')]);
});

test('a tab shows what another tab saves', async () => {
  const [watching, saving] = [freshStore(), freshStore()];
  await watching.loadUserData();
  await saving.changeUserData(addPlan('a'));
  const shown = new Promise((resolve) => watching.useUserData.subscribe(resolve));
  storageListeners[0]({ key: 'user/1/root/a' });
  expect(await shown).toMatchObject({ data: { plans: [storedPlan('a')] } });
});
