import { ownCautionLevel, ownCautions } from '@/rules/poses/ownCautions';
import { onSecondSide } from '@/rules/poses/sides';
import type { PlanItem } from '@/types/plan';
import type { Condition, Pose } from '@/types/pose';
import type { Settings } from '@/types/userData';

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
const TIME_TO_CHOOSE_MS = 8000;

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
  const level = ownCautionLevel(pose, conditions);
  if (level === 'modify')
    return [...parts, saying('intro', 'Cautions', 'Where a step differs, keep to your caution.')];
  if (!level) return parts;
  const offer = 'This pose is left out, unless you press Do it now.';
  return [...parts, saying('skip', 'Not advised for you', offer, TIME_TO_CHOOSE_MS)];
}

function oneSide(pose: Pose, holdSec: number, { voice, conditions }: Guidance): Part[] {
  const wayIn = pose.steps.slice(0, -1);
  const wayOut = saying('exit', 'Come out', pose.steps[pose.steps.length - 1], GET_OUT_MS);
  const entering =
    voice === 'brief'
      ? [{ ...saying('enter', 'Get ready', pose.cue, GET_IN_MS), caption: wayIn.join(' ') }]
      : wayIn.map((step, index) => saying('enter', `Step ${index + 1} of ${wayIn.length}`, step));
  // The steps are everybody's, so the user's own advice has the last word and stays on screen.
  const advice = [
    ...new Set(
      ownCautions(pose, conditions)
        .filter(({ level }) => level === 'modify')
        .map((own) => own.advice)
    ),
  ].join(' ');
  const caption = advice || pose.cue;
  const reminder = advice ? `For you: ${advice} ` : voice === 'brief' ? '' : `${pose.cue} `;
  return [
    ...entering,
    {
      phase: 'ready',
      label: advice ? 'For you' : 'Settle in',
      caption,
      line: `${reminder}And hold.`,
      ms: 1500,
    },
    { phase: 'hold', label: 'Hold', caption, ms: holdSec * 1000 },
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
