import { readingMs } from '@/rules/session/pace';

type Behaviour = 'works' | 'slow' | 'fails' | 'throws' | 'mute' | 'stuck';

let current: { line: string; timer?: ReturnType<typeof setTimeout> } | undefined;

export const fakeSpeech = {
  behaviour: 'works' as Behaviour,
  said: [] as string[],
  /** Lines that were stopped, or talked over, before their end. */
  cutOff: [] as string[],
  isBusy: () => current !== undefined,
  reset() {
    Object.assign(fakeSpeech, { behaviour: 'works', said: [], cutOff: [] });
    current = undefined;
  },
};

export function speak(line: string, { onDone, onError }) {
  const { behaviour } = fakeSpeech;
  if (behaviour === 'throws') throw new Error('No speech engine');
  if (behaviour === 'fails') return onError(new Error('No voice'));
  if (behaviour === 'mute') return;
  void stop();
  fakeSpeech.said.push(line);
  current = { line };
  if (behaviour === 'stuck') return;
  const finish = () => {
    current = undefined;
    onDone();
  };
  current.timer = setTimeout(finish, readingMs(line) * (behaviour === 'slow' ? 2.5 : 1));
}

export async function stop() {
  if (!current) return;
  clearTimeout(current.timer);
  fakeSpeech.cutOff.push(current.line);
  current = undefined;
}

export const isSpeakingAsync = async () => fakeSpeech.isBusy();
