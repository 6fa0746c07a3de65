import { blindTiles, chooseEntries } from './contactSheets';

const catalogue = Array.from({ length: 30 }, (_, index) => ({
  id: `pose-${index}`,
  family: index < 2 ? 'wall' : 'seated',
  imageAsset: `pose-${index}.webp`,
}));

test('entries are chosen by id or family, and an unknown id is refused', () => {
  expect(chooseEntries(catalogue, { ids: [], family: 'wall' })).toEqual(catalogue.slice(0, 2));
  expect(chooseEntries(catalogue, { ids: ['pose-7'] })).toEqual([catalogue[7]]);
  expect(() => chooseEntries(catalogue, { ids: ['nope'] })).toThrow('nope');
});

test('blind tiles are shuffled, carry only a number and agree with their key', () => {
  const { tiles, key } = blindTiles(catalogue);
  const rows = key
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
  const ids = rows.map(([, id]) => id);
  expect(ids).not.toEqual(catalogue.map(({ id }) => id));
  expect(new Set(ids).size).toBe(catalogue.length);
  expect(tiles).toEqual(
    rows.map(([label, id]) => ({ label, image: expect.stringContaining(`${id}.webp`) }))
  );
  expect(tiles.map(({ label }) => label)).toEqual(catalogue.map((_, index) => `${index + 1}`));
});
