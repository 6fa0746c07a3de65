import { CATALOGUE, findPose } from '@/services/catalogue';
import { CONDITIONS } from '@/types/pose';

import { estimateSeconds, formatMinutes } from './duration';
import { formatCountdown } from './pace';
import { canResume } from './resume';
import { scriptSeconds, writeScript } from './script';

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

test('cautions for other conditions are only named', () => {
  const words = spoken(scriptOf('tree', 'full', ['knee']));
  expect(words).toContain('Take care with sore hips, sore ankles, poor balance, pregnancy.');
  expect(words).not.toContain('Hold a wall');
});

test('the second side is announced, and its steps are mirrored', () => {
  const second = scriptOf('tree').filter(({ secondSide }) => secondSide);
  expect(second[0].line).toBe('Switch sides.');
  expect(spoken(second)).toContain('Shift your weight onto your right foot');
});

test.each(['off', 'brief', 'full'])(
  'the estimate is within a tenth of the script with the voice %s',
  (voice) => {
    const items = itemsOf(...CATALOGUE.map(({ id }) => id), 'gone');
    const scripted = scriptSeconds(writeScript(items, findPose, { voice, conditions: [] }));
    expect(Math.abs(estimateSeconds(items, findPose, voice) / scripted - 1)).toBeLessThan(0.1);
  }
);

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

test('a pose that the user should avoid leaves time to skip it', () => {
  const offers = (conditions) =>
    scriptOf('headstand', 'brief', conditions).filter(({ phase }) => phase === 'skip');
  expect(offers(['neck'])).toMatchObject([{ ms: 10_000 }]);
  expect(offers([])).toEqual([]);
});
