import { BREATH_MS, readingMs } from './pace';
import type { Beat } from './script';

export const EXTRA_HOLD_SEC = 15;

export type PauseReason = 'user' | 'away';

/** Time that has run: `banked`, plus the time from `since` unless the clock is stopped. */
export interface Stopwatch {
  banked: number;
  since: number | null;
}

export interface PlayerState {
  script: readonly Beat[];
  /** The current beat; `script.length` once the session is over. */
  at: number;
  /** Counts each start of a beat, so that a late report about an earlier line is ignored. */
  take: number;
  speaking: boolean;
  lengthMs: number;
  beatTime: Stopwatch;
  totalTime: Stopwatch;
  paused: PauseReason | null;
}

export type PlayerAction =
  | { type: 'tick' | 'resume' | 'next' | 'previous' | 'holdNow' | 'doAnyway' | 'extend' }
  | { type: 'pause'; reason: PauseReason }
  | { type: 'lineOver'; take: number; heard: boolean };

export type PlayerEvent = PlayerAction & { now: number };

export const elapsed = ({ banked, since }: Stopwatch, now: number): number =>
  banked + (since === null ? 0 : Math.max(0, now - since));

const stopped = (watch: Stopwatch, now: number): Stopwatch => ({
  banked: elapsed(watch, now),
  since: null,
});

export const currentBeat = ({ script, at }: PlayerState): Beat | undefined => script[at];

export const isDue = (state: PlayerState, now: number): boolean =>
  state.beatTime.since !== null &&
  !state.speaking &&
  elapsed(state.beatTime, now) >= state.lengthMs;

function begin(state: PlayerState, at: number, now: number): PlayerState {
  const beat: Beat | undefined = state.script[at];
  const since = beat && !state.paused ? now : null;
  return {
    ...state,
    at,
    take: state.take + 1,
    speaking: since !== null && beat?.line !== undefined,
    lengthMs: beat?.ms ?? 0,
    beatTime: { banked: 0, since },
    totalTime: { banked: elapsed(state.totalTime, now), since },
    paused: beat ? state.paused : null,
  };
}

/** An item is always entered at its first beat, so its cautions cannot be jumped over. */
function startOfItem(script: readonly Beat[], item: number): number {
  const at = script.findIndex((beat) => beat.item >= item);
  return at < 0 ? script.length : at;
}

export function startPlayer(
  script: readonly Beat[],
  now: number,
  from = { item: 0, practisedMs: 0 }
): PlayerState {
  const idle: PlayerState = {
    script,
    at: 0,
    take: 0,
    speaking: false,
    lengthMs: 0,
    beatTime: { banked: 0, since: null },
    totalTime: { banked: from.practisedMs, since: null },
    paused: null,
  };
  return begin(idle, startOfItem(script, from.item), now);
}

export function advance(state: PlayerState, event: PlayerEvent): PlayerState {
  const { now } = event;
  const { script, at } = state;
  const beat = currentBeat(state);
  if (!beat) {
    if (event.type !== 'previous' || at === 0) return state;
    return begin(state, startOfItem(script, script[at - 1].item), now);
  }
  switch (event.type) {
    case 'tick':
      if (!isDue(state, now)) return state;
      // Nobody can reach the phone from the mat, so a pose to avoid needs a touch to be taught.
      return begin(state, beat.phase === 'skip' ? startOfItem(script, beat.item + 1) : at + 1, now);
    case 'doAnyway':
      return beat.phase === 'skip' ? begin({ ...state, paused: null }, at + 1, now) : state;
    case 'lineOver': {
      if (!state.speaking || event.take !== state.take) return state;
      // A line that no voice has said stays up for long enough to be read.
      const lineMs = event.heard ? elapsed(state.beatTime, now) : readingMs(beat.line ?? '');
      return { ...state, speaking: false, lengthMs: Math.max(beat.ms, lineMs + BREATH_MS) };
    }
    case 'pause':
      if (state.paused) return state;
      return {
        ...state,
        paused: event.reason,
        speaking: false,
        beatTime: stopped(state.beatTime, now),
        totalTime: stopped(state.totalTime, now),
      };
    case 'resume':
      if (!state.paused) return state;
      // A line starts again from its first word; a hold goes on from where it stopped.
      if (beat.line !== undefined) return begin({ ...state, paused: null }, at, now);
      return {
        ...state,
        paused: null,
        beatTime: { ...state.beatTime, since: now },
        totalTime: { ...state.totalTime, since: now },
      };
    case 'next':
      return begin(state, startOfItem(script, beat.item + 1), now);
    case 'previous':
      return begin(state, startOfItem(script, beat.item - 1), now);
    case 'holdNow': {
      if (!canHoldNow(beat)) return state;
      const hold = script.findIndex(({ phase }, index) => index > at && phase === 'hold');
      return begin({ ...state, paused: null }, hold, now);
    }
    case 'extend':
      if (beat.phase !== 'hold') return state;
      return { ...state, lengthMs: state.lengthMs + EXTRA_HOLD_SEC * 1000 };
  }
}

/** The steps may be cut short, but not the cautions before them. */
export const canHoldNow = ({ phase }: Beat): boolean =>
  phase === 'enter' || phase === 'ready' || phase === 'switch';
