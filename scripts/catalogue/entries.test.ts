import { catalogueOf, entryOf } from './entries';
import tree from './poses/balance/tree';
import mountain from './poses/standing/mountain';
import { subjectsOf } from './subjects';

test('entries are ordered by difficulty, then by English name', () => {
  const entry = (nameEnglish, difficulty) => ({ ...tree, nameEnglish, difficulty });
  const sources = [
    entry('A', 'advanced'),
    entry('D', 'beginner'),
    entry('B', 'intermediate'),
    entry('C', 'beginner'),
  ];
  expect(catalogueOf(sources).map(({ nameEnglish }) => nameEnglish)).toEqual(['C', 'D', 'B', 'A']);
});

test('contraindications name the cautions, and Mountain has none', () => {
  expect(entryOf(mountain).contraindications).toEqual([]);
  expect(entryOf({ ...mountain, mechanics: ['kneeling'] }).contraindications).toEqual([
    'Knee pain or injury',
    'Ankle or foot injury',
  ]);
});

test('an easier posture gets its own picture, of the same person', () => {
  const easier = { text: 'Stand.', imageDescription: 'Standing.', posture: mountain.posture };
  const [main, second] = subjectsOf({ ...tree, easier });
  expect(second).toEqual({ ...main, name: 'tree-easier', shape: mountain.posture });
  expect(entryOf({ ...tree, easier }).easier).toEqual({
    text: 'Stand.',
    imageAsset: 'assets/poses/tree-easier.webp',
    imageDescription: 'Standing.',
  });
});

test('a source with a gesture is a mudra', () => {
  expect(entryOf({ ...tree, gesture: {}, suggestedMinutes: 5 })).toMatchObject({
    kind: 'mudra',
    family: 'hands',
    twoSided: false,
    startsFrom: null,
    suggestedMinutes: 5,
  });
});
