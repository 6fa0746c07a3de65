import { catalogueProblems } from './catalogueProblems';
import { MECHANICS } from './mechanics';
import tree from './poses/balance/tree';
import mountain from './poses/standing/mountain';
import { wordProblems } from './wordProblems';

const caution = (condition) => ({ condition, level: 'modify', advice: 'Use a chair.' });

describe('wordProblems', () => {
  test.each([
    [{ steps: [] }, '1 to 12 steps'],
    [{ steps: Array(13).fill('Breathe into your left side.') }, '1 to 12 steps'],
    [{ steps: ['Lift one foot and breathe.'] }, 'name a side'],
    [{ steps: ['Lift your right foot.'] }, 'breath'],
    [{ steps: [...tree.steps, 'Repeat on the other side.'] }, 'one side only'],
    [{ cue: 'Bend your knee to a right angle.' }, 'only for sides'],
    [{ cue: 'stand tall' }, 'not written as a sentence'],
    [{ nameSanskrit: 'Vṛkṣāsana' }, 'ASCII'],
    [{ aliases: ['Tree Pose'] }, 'lower case'],
    [{ bodyAreas: ['legs'] }, 'body areas'],
    [{ benefits: ['Massages the organs.'] }, 'no claims'],
    [{ benefits: ['Detoxifies the body.'] }, 'no claims'],
    [{ benefits: ['Cures flat feet.'] }, 'no claims'],
    [{ advice: { knee: 'This is safe on a chair.' } }, 'harmless'],
    [{ easier: { text: 'Find your center.' } }, 'British'],
    [{ defaultHoldSec: 9 }, '10 to 600'],
    [{ defaultHoldSec: 20.5 }, '10 to 600'],
    [{ suggestedMaxHoldSec: 601 }, '10 to 600'],
    [{ defaultHoldSec: 61, suggestedMaxHoldSec: 60 }, 'over the suggested limit'],
    [{ mechanics: ['flying'] }, 'not in mechanics.ts'],
    [{ advice: { wrist: 'Make fists.' } }, 'no mechanic brings "wrist"'],
    [{ cautions: [caution('back')] }, '"back" is not one of'],
    [{ mechanics: ['lotus-legs'], cautions: [caution('knee')] }, 'already say to avoid'],
  ])('refuses %j', (change, message) => {
    expect(wordProblems({ ...tree, ...change })).toContainEqual(expect.stringContaining(message));
  });

  test('accepts words that only resemble banned ones', () => {
    const cue = 'Keep your heel secure, and curl both sides of your waist.';
    expect(wordProblems({ ...tree, cue })).toEqual([]);
  });

  test.each(Object.keys(MECHANICS))('accepts the general advice for %s', (mechanic) => {
    expect(wordProblems({ ...tree, mechanics: [mechanic], advice: {}, cautions: [] })).toEqual([]);
  });
});

describe('catalogueProblems', () => {
  const unlinked = (source) => ({
    ...source,
    startsFrom: null,
    counterPose: null,
    easier: { text: 'Use a wall.' },
  });

  test.each([
    ['startsFrom "nowhere" is not in the catalogue', { startsFrom: 'nowhere' }],
    ['counterPose points at the entry itself', { counterPose: 'tree' }],
    ['easier.poseId "x" is not in the catalogue', { easier: { text: 'Sit.', poseId: 'x' } }],
    ['has the same steps as mountain', { steps: mountain.steps, twoSided: false }],
    ['has the same English name as mountain', { nameEnglish: 'Mountain' }],
    ['has the same picture as mountain', { posture: mountain.posture }],
  ])('reports: %s', (message, change) => {
    const sources = [unlinked(mountain), { ...unlinked(tree), ...change }];
    expect(catalogueProblems(sources)).toEqual([`tree: ${message}`]);
  });
});
