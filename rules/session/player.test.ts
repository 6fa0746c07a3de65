import fc from 'fast-check';

import { findPose } from '@/services/catalogue';

import { advance, currentBeat, elapsed, startPlayer } from './player';
import { writeScript } from './script';

const items = ['tree', 'gone', 'cat'].map((poseId) => ({ poseId, holdSec: 30 }));
const script = writeScript(items, findPose, { voice: 'brief', conditions: ['knee'] });
const firstHold = script.findIndex(({ phase }) => phase === 'hold');
const holding = () => startPlayer(script.slice(firstHold), 0);

test('a hold is timed by timestamps, however few ticks arrive', () => {
  expect(advance(holding(), { type: 'tick', now: 29_999 }).at).toBe(0);
  expect(advance(holding(), { type: 'tick', now: 30_000 }).at).toBe(1);
  expect(advance(holding(), { type: 'tick', now: 9_000_000 }).at).toBe(1);
});

test('a pause counts neither for the hold nor as practice', () => {
  const paused = advance(holding(), { type: 'pause', reason: 'user', now: 10_000 });
  const resumed = advance(paused, { type: 'resume', now: 100_000 });
  expect(elapsed(resumed.beatTime, 105_000)).toBe(15_000);
  expect(elapsed(resumed.totalTime, 105_000)).toBe(15_000);
});

test('a late report about an earlier line is ignored', () => {
  const first = startPlayer(script, 0);
  const next = advance(first, { type: 'next', now: 1 });
  expect(advance(next, { type: 'lineOver', take: first.take, heard: true, now: 2 })).toBe(next);
});

const action = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom({ type: 'tick' }, { type: 'lineOver', heard: true }) },
  fc.constantFrom(
    ...['resume', 'next', 'previous', 'holdNow', 'doAnyway', 'extend'].map((type) => ({ type })),
    { type: 'pause', reason: 'away' },
    { type: 'lineOver', heard: false }
  )
);

test('whatever happens, no line is cut by time, no caution is jumped, and the end is reached', () => {
  const steps = fc.array(fc.tuple(action, fc.integer({ min: -2000, max: 40_000 })), {
    maxLength: 150,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, (events) => {
      let now = 0;
      let state = startPlayer(script, now);
      const send = (event) => (state = advance(state, { ...event, take: state.take, now }));
      for (const [event, wait] of events) {
        now += wait;
        const before = state;
        send(event);
        const [was, beat] = [currentBeat(before), currentBeat(state)];
        if (event.type === 'tick' && (before.speaking || before.paused)) expect(state).toBe(before);
        if (beat?.phase === 'hold' || state.paused) expect(state.speaking).toBe(false);
        if (beat && beat.item !== was?.item) expect(script[state.at - 1]?.item).not.toBe(beat.item);
        if (was?.phase === 'intro' && beat?.item === was.item)
          expect(state.at).toBeLessThanOrEqual(before.at + 1);
        expect(state.totalTime.banked).toBeGreaterThanOrEqual(before.totalTime.banked);
      }
      send({ type: 'resume' });
      for (let count = 0; count < script.length; count++) {
        send({ type: 'lineOver', heard: false });
        now += 3_600_000;
        send({ type: 'tick' });
      }
      expect(currentBeat(state)).toBeUndefined();
    }),
    { seed: 4, numRuns: 100 }
  );
});
