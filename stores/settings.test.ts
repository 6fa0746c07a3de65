import { fakeStorage } from '@/tests/fakes/asyncStorage';
import { stateAfterRestart } from '@/tests/support/storedData';

import { changeSettings } from './settings';

beforeEach(() => fakeStorage.reset());

test('a changed setting survives a restart beside the defaults', async () => {
  await changeSettings({ unit: 'mi' });
  expect((await stateAfterRestart()).data.settings).toEqual({
    notificationsOn: true,
    unit: 'mi',
    radiusKm: 5,
    theme: 'system',
    voice: 'full',
    conditions: [],
    hidePosesToAvoid: false,
  });
});

test.each([0, 26, 2.5, NaN])('a radius of %s is refused', async (radiusKm) => {
  await expect(changeSettings({ radiusKm })).rejects.toThrow('not valid');
});
