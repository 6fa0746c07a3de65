const MS_PER_WORD = 380;
/** The quiet after each line. */
export const BREATH_MS = 700;

/** How long a line takes to say, or to read, at an easy pace. */
export function readingMs(text: string): number {
  return text.split(/\s+/).filter(Boolean).length * MS_PER_WORD;
}

/** "45" under a minute and "1:30" from there on, so that the digits can be large. */
export function formatCountdown(seconds: number): string {
  if (seconds < 60) return String(seconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function describeHold(holdSec: number, twoSided: boolean): string {
  const time = `${formatCountdown(holdSec)} ${holdSec < 60 ? 's' : 'min'}`;
  return twoSided ? `${time} each side` : time;
}
