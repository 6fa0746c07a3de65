import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { stateAfterRestart } from '@/tests/support/storedData';

import { clearFavourites, toggleFavourite } from './favourites';

const storedIds = async () => (await stateAfterRestart()).data.favourites.map((f) => f.poseId);

beforeEach(() => fakeStorage.reset());

test('quick toggles each count, and survive a restart', async () => {
  await Promise.all(['cobra', 'tree', 'child', 'tree'].map(toggleFavourite));
  expect(await storedIds()).toEqual(['cobra', 'child']);
});

test('favourites can be cleared', async () => {
  await toggleFavourite('cobra');
  await clearFavourites();
  expect(await storedIds()).toEqual([]);
});
