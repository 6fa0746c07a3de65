import { readBackup } from '@/rules/backup';
import { fakeStorage } from '@/tests/fakes/asyncStorage';
import format1 from '@/tests/fixtures/storedFormat1.json';
import { freshStore, stateAfterRestart } from '@/tests/support/storedData';

// What a release stored must open whole in every later one. A new format adds a fixture and a
// migration; no fixture's `storage` or `backup` is ever edited.
describe.each([[1, format1]])('format %d', (_, { storage, backup, data }) => {
  test('opens whole, and is still whole after a change', async () => {
    fakeStorage.reset(storage);
    expect(await stateAfterRestart()).toEqual({ status: 'ready', notice: null, data });

    await freshStore().changeUserData((stored) => ({ ...stored, favourites: [] }));
    expect((await stateAfterRestart()).data).toEqual({ ...data, favourites: [] });
  });

  test('restores whole from its backup file', async () => {
    const file = { size: backup.length, text: async () => backup };
    expect((await readBackup(file)).data).toEqual(data);
  });
});
