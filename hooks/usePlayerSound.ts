import { useEffect } from 'react';

import { currentBeat, type PlayerAction, type PlayerState } from '@/rules/session/player';
import { prepareSound, ringChime } from '@/services/chime';
import { announce } from '@/services/screenReader';
import { say } from '@/services/speech';

/** Gives a line to the screen reader or else to the voice, never both. Returns a way to stop. */
function deliver(line: string, voiced: boolean, onOver: (heard: boolean) => void): () => void {
  let cancelled = false;
  let stop: (() => void) | undefined;
  void announce(line).then((announced) => {
    if (cancelled) return;
    if (voiced && !announced) stop = say(line, onOver);
    else onOver(false);
  });
  return () => {
    cancelled = true;
    stop?.();
  };
}

export function usePlayerSound(
  state: PlayerState,
  voiced: boolean,
  send: (action: PlayerAction) => void
): void {
  const { take, speaking } = state;
  const beat = currentBeat(state);
  const line = speaking ? beat?.line : undefined;
  const chime = beat?.chime;
  const over = !beat;

  useEffect(() => prepareSound(), []);

  useEffect(() => {
    if (line === undefined) return;
    return deliver(line, voiced, (heard) => send({ type: 'lineOver', take, heard }));
  }, [line, take, voiced, send]);

  useEffect(() => {
    if (chime) void ringChime();
  }, [chime]);

  useEffect(() => {
    if (over) return deliver('That is the end. Take your time getting up.', voiced, () => {});
  }, [over, voiced]);
}
