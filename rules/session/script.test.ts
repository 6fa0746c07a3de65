import { CATALOGUE, findPose } from '@/services/catalogue';
import { CONDITIONS } from '@/types/pose';

import { estimateSeconds, formatMinutes } from './duration';
import { formatCountdown } from './pace';
import { advance, currentBeat, startPlayer } from './player';
import { propsNeeded } from './props';
import { canResume } from './resume';
import { writeScript } from './script';

const itemsOf = (...ids) => ids.map((poseId) => ({ poseId, holdSec: 30 }));
const scriptOf = (id, voice = 'full', conditions = []) =>
  writeScript(itemsOf(id), findPose, { voice, conditions });
const spoken = (beats) => beats.map(({ line }) => line ?? '').join(' ');

test.each(['brief', 'full'])('%s: own cautions come first and the way out last', (voice) => {
  for (const pose of CATALOGUE) {
    const script = scriptOf(pose.id, voice, CONDITIONS);
    const before = (phase) =>
      spoken(
        script.slice(
          0,
          script.findIndex((b) => b.phase === phase)
        )
      );
    for (const { advice } of pose.cautions) expect(before('enter')).toContain(advice);
    expect(before('hold')).not.toContain(pose.steps.at(-1));
    expect(before('hold').includes(pose.steps[0])).toBe(voice === 'full');
    expect(script.findLast(({ secondSide }) => !secondSide).line).toBe(pose.steps.at(-1));
    expect(script.filter(({ phase }) => phase === 'hold')).toHaveLength(pose.twoSided ? 2 : 1);
  }
});

test('cautions are named for everyone, or given in full for the user alone', () => {
  expect(spoken(scriptOf('tree'))).toContain('Take care with sore knees, sore hips, sore ankles');
  expect(spoken(scriptOf('tree'))).not.toContain('Hold a wall');
  expect(spoken(scriptOf('tree', 'full', ['knee']))).not.toMatch(/pregnancy/i);
});

test('the second side is announced, and its steps are mirrored', () => {
  const second = scriptOf('tree').filter(({ secondSide }) => secondSide);
  expect(second[0].line).toBe('Switch sides.');
  expect(spoken(second)).toContain('Shift your weight onto your right foot');
});

test('times are written for people', () => {
  expect([0, 10, 725].map(formatMinutes)).toEqual(['0 min', '1 min', '12 min']);
  expect([59, 60, 605].map(formatCountdown)).toEqual(['59', '1:00', '10:05']);
});

test('a resume point survives only changes that come after it', () => {
  const point = { sessionId: 's', poseIds: ['cat', 'cow', 'tree'], item: 1, practisedMs: 0 };
  expect(canResume(point, 's', itemsOf('cat', 'cow', 'cobra'))).toBe(true);
  expect(canResume(point, 's', itemsOf('cow', 'cat', 'tree'))).toBe(false);
  expect(canResume(point, 's', itemsOf('cat', 'tree'))).toBe(false);
  expect(canResume(point, 's', itemsOf('cat'))).toBe(false);
  expect(canResume(point, 'other', itemsOf('cat', 'cow', 'tree'))).toBe(false);
});

test('a pose to avoid is taught only after a touch', () => {
  const script = writeScript(itemsOf('cobra', 'mountain'), findPose, {
    voice: 'brief',
    conditions: ['pregnancy'],
  });
  const at = script.findIndex(({ phase }) => phase === 'skip');
  const offered = { ...startPlayer(script, 0), at, speaking: false };
  expect(currentBeat(advance(offered, { type: 'tick', now: 60_000 })).item).toBe(1);
  expect(currentBeat(advance(offered, { type: 'doAnyway', now: 1 }))).toMatchObject({
    item: 0,
    phase: 'enter',
  });
  const seconds = (conditions) =>
    estimateSeconds(itemsOf('cobra'), findPose, { voice: 'brief', conditions });
  expect(seconds(['pregnancy'])).toBeLessThan(seconds([]) - 20);
  expect(scriptOf('cobra').map(({ phase }) => phase)).not.toContain('skip');
});

test("the user's own advice is the last word before each hold, and its caption", () => {
  const { advice } = findPose('tree').cautions.find(({ condition }) => condition === 'knee');
  const script = scriptOf('tree', 'full', ['knee']);
  const inPhase = (phase) => script.filter((beat) => beat.phase === phase);
  expect(inPhase('ready').map(({ line }) => line)).toEqual(
    Array(2).fill(`For you: ${advice} And hold.`)
  );
  expect(inPhase('hold').map(({ caption }) => caption)).toEqual([advice, advice]);
});

test.each([
  [['chair', 'mountain'], [], []],
  [['chair-cat', 'wall-dog', 'chair-cow'], [], ['chair', 'wall']],
  [['downward-dog'], ['pregnancy'], ['chair']],
])('%j with %j needs %j', (ids, conditions, props) => {
  expect(propsNeeded(ids.map(findPose), conditions)).toEqual(props);
});
