import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import {
  advance,
  isDue,
  startPlayer,
  type PlayerAction,
  type PlayerState,
} from '@/rules/session/player';
import type { ResumePoint } from '@/rules/session/resume';
import { writeScript, type SessionItem } from '@/rules/session/script';
import { findPose } from '@/services/catalogue';

import { useConditions } from './useConditions';
import { usePlayerSound } from './usePlayerSound';
import { useSetting } from './useSetting';

const CHECK_EVERY_MS = 100;

export type Send = (action: PlayerAction) => void;

/** Runs a session from the moment it mounts. Its state changes with each beat, not each tick. */
export function usePlayer(items: readonly SessionItem[], from?: ResumePoint): [PlayerState, Send] {
  const [voice] = useSetting('voice');
  const conditions = useConditions();
  const [state, dispatch] = useReducer(advance, undefined, () =>
    startPlayer(writeScript(items, findPose, { voice, conditions }), Date.now(), from)
  );
  const send = useCallback<Send>((action) => dispatch({ ...action, now: Date.now() }), []);

  useEffect(() => {
    if (state.beatTime.since === null) return;
    const timer = setInterval(() => {
      if (isDue(state, Date.now())) send({ type: 'tick' });
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [state, send]);

  // Another screen can cover this one too, when a reminder is tapped.
  useFocusEffect(
    useCallback(() => {
      const leave = (): void => send({ type: 'pause', reason: 'away' });
      const subscription = AppState.addEventListener('change', (next) => {
        if (next !== 'active') leave();
      });
      return () => {
        subscription.remove();
        leave();
      };
    }, [send])
  );

  usePlayerSound(state, voice !== 'off', send);
  return [state, send];
}
