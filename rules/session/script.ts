import { ownCautionLevel } from '@/rules/poses/ownCautions';
import { onSecondSide } from '@/rules/poses/sides';
import type { PlanItem } from '@/types/plan';
import type { Condition, Pose } from '@/types/pose';
import type { Settings } from '@/types/userData';

import { BREATH_MS, readingMs } from './pace';
import { spokenCautions } from './spokenCautions';

export type Phase = 'missing' | 'intro' | 'skip' | 'enter' | 'ready' | 'hold' | 'exit' | 'switch';
export type SessionItem = Pick<PlanItem, 'poseId' | 'holdSec'>;

/** One moment of a session. It lasts until its line is over and its own time is up. */
export interface Beat {
  /** The item's place in the session. */
  item: number;
  secondSide: boolean;
  phase: Phase;
  label: string;
  caption: string;
  /** What is said. A hold has none, so nothing is said while it runs. */
  line?: string;
  ms: number;
  chime?: boolean;
}

type Part = Omit<Beat, 'item' | 'secondSide'>;

export interface Guidance {
  voice: Settings['voice'];
  conditions: readonly Condition[];
}

const STEP_MS = 3000;
const GET_IN_MS = 8000;
const CHIME_MS = 1200;
const GET_OUT_MS = 4000;
const TIME_TO_SKIP_MS = 10_000;

const saying = (phase: Phase, label: string, line: string, ms = STEP_MS): Part => ({
  phase,
  label,
  caption: line,
  line,
  ms,
});

function introduction(pose: Pose, first: boolean, { conditions }: Guidance): Part[] {
  const label = first ? 'First' : 'Next';
  const parts = [
    saying('intro', label, `${label}, ${pose.nameEnglish}.`, 2000),
    ...spokenCautions(pose, conditions).map((line) => saying('intro', 'Cautions', line)),
  ];
  if (ownCautionLevel(pose, conditions) !== 'avoid') return parts;
  const offer = 'To leave this pose out, press Next, or rest until it is over.';
  return [...parts, saying('skip', 'Not advised for you', offer, TIME_TO_SKIP_MS)];
}

function oneSide(pose: Pose, holdSec: number, { voice }: Guidance): Part[] {
  const wayIn = pose.steps.slice(0, -1);
  const wayOut = saying('exit', 'Come out', pose.steps[pose.steps.length - 1], GET_OUT_MS);
  const entering =
    voice === 'brief'
      ? [{ ...saying('enter', 'Get ready', pose.cue, GET_IN_MS), caption: wayIn.join(' ') }]
      : wayIn.map((step, index) => saying('enter', `Step ${index + 1} of ${wayIn.length}`, step));
  const ready = voice === 'brief' ? 'And hold.' : `${pose.cue} And hold.`;
  return [
    ...entering,
    { phase: 'ready', label: 'Settle in', caption: pose.cue, line: ready, ms: 1500 },
    { phase: 'hold', label: 'Hold', caption: pose.cue, ms: holdSec * 1000 },
    { ...wayOut, line: undefined, ms: CHIME_MS, chime: true },
    wayOut,
  ];
}

/** Everything that a session shows and says, in order. */
export function writeScript(
  items: readonly SessionItem[],
  findPose: (id: string) => Pose | undefined,
  guidance: Guidance
): Beat[] {
  return items.flatMap(({ poseId, holdSec }, item) => {
    const placed = (secondSide: boolean, ...parts: Part[]): Beat[] =>
      parts.map((part) => ({ ...part, item, secondSide }));
    const pose = findPose(poseId);
    if (!pose) {
      const note = 'This pose is no longer in the catalogue, so it is left out.';
      return placed(false, saying('missing', 'Moving on', note));
    }
    const beats = placed(
      false,
      ...introduction(pose, item === 0, guidance),
      ...oneSide(pose, holdSec, guidance)
    );
    if (!pose.twoSided) return beats;
    const switching = saying('switch', 'Other side', 'Switch sides.', 2000);
    return beats.concat(placed(true, switching, ...oneSide(onSecondSide(pose), holdSec, guidance)));
  });
}

/** How long a script takes with a voice of the usual pace. */
export function scriptSeconds(script: readonly Beat[]): number {
  return script.reduce(
    (total, { ms, line }) => total + Math.max(ms, line ? readingMs(line) + BREATH_MS : 0) / 1000,
    0
  );
}
