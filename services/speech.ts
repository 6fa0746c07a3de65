import * as Speech from 'expo-speech';

import { readingMs } from '@/rules/session/pace';

const CHECK_EVERY_MS = 1000;
const WARM_UP_MS = 2000;
/** A voice may be set to be slow, but one that takes this many times as long is stuck. */
const SLOWEST_PACE = 4;

/**
 * Says a line and reports once, also when the voice fails or never answers.
 * The returned function stops the line without a report.
 */
export function say(line: string, onOver: (heard: boolean) => void): () => void {
  const started = Date.now();
  const expectedMs = readingMs(line) + WARM_UP_MS;
  let open = true;

  const close = (silence: boolean): boolean => {
    if (!open) return false;
    open = false;
    clearInterval(watchdog);
    if (silence) Speech.stop().catch(() => undefined);
    return true;
  };
  const giveUp = (): void => {
    if (close(true)) onOver(false);
  };
  const onDone = (): void => {
    // An engine without a voice can report success at once.
    if (close(false)) onOver(Date.now() - started > readingMs(line) / SLOWEST_PACE);
  };
  const watchdog = setInterval(() => {
    const waited = Date.now() - started;
    if (waited > expectedMs * SLOWEST_PACE) giveUp();
    else if (waited > expectedMs) Speech.isSpeakingAsync().then((busy) => busy || giveUp(), giveUp);
  }, CHECK_EVERY_MS);

  try {
    Speech.speak(line, { language: 'en', rate: 0.95, onDone, onError: giveUp });
  } catch {
    giveUp();
  }
  return () => void close(true);
}
