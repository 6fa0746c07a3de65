import * as v from 'valibot';

import type { UserData } from '@/types/userData';
import { checksum } from '@/utils/checksum';
import { FriendlyError } from '@/utils/errors';
import { counted } from '@/utils/plural';

import { dayOf, isDay } from './days';
import { MAX_PLANS } from './plans/limits';
import { validatePlan } from './plans/validate';
import {
  EMPTY_USER_DATA,
  encodePart,
  FIELDS,
  FORMAT_VERSION,
  partNames,
  withPart,
} from './storedData';

const APP = 'yoga-pose-guide';
const MOST_MEGABYTES = 10;

const BackupSchema = v.object({
  format: v.literal(FORMAT_VERSION),
  exportedAt: v.pipe(v.string(), v.isoTimestamp()),
  checksum: v.string(),
  parts: v.record(v.string(), v.unknown()),
});

export interface Backup {
  exportedAt: string;
  data: UserData;
}

/** A file that the user chose. Its text is read only if its size is within the limit. */
export interface ChosenFile {
  size: number;
  text: () => Promise<string>;
}

const refusal = (sentence: string): FriendlyError =>
  new FriendlyError('File not restored', `${sentence} Nothing was changed.`);

const DAMAGED = 'This backup is damaged or incomplete.';

export const backupName = (now: Date): string => `${APP}-${dayOf(now)}.json`;

/** The parts as storage holds them, so one migration will serve both. */
export function writeBackup(data: UserData, now: Date): string {
  const parts = Object.fromEntries(
    partNames(data).map((part) => [part, JSON.parse(encodePart(data, part))])
  );
  const head = { app: APP, format: FORMAT_VERSION, exportedAt: now.toISOString() };
  return JSON.stringify({ ...head, checksum: checksum(JSON.stringify(parts)), parts });
}

function unpack(text: string): Backup {
  const { exportedAt, parts, ...file } = v.parse(BackupSchema, JSON.parse(text));
  const isWhole = checksum(JSON.stringify(parts)) === file.checksum;
  if (!isWhole || !FIELDS.every((field) => field in parts) || !isDay(exportedAt.slice(0, 10))) {
    throw new Error(DAMAGED);
  }
  const data = Object.entries(parts).reduce(
    (read, [part, value]) => withPart(read, part, JSON.stringify(value)),
    EMPTY_USER_DATA
  );
  // A month is otherwise checked on first use, which would be after the old data has gone.
  for (const month of Object.keys(data.history)) encodePart(data, month);
  return { exportedAt, data };
}

function brokenLimit({ plans }: UserData): string | undefined {
  if (plans.length > MAX_PLANS) return `It holds more than ${MAX_PLANS} plans.`;
  for (const [index, plan] of plans.entries()) {
    const [problem] = Object.values(validatePlan(plan));
    if (problem) return `Its plan number ${index + 1} breaks a rule: ${problem}.`;
  }
}

/** Rejects with a `FriendlyError` that names the cause, unless the whole file can be restored. */
export async function readBackup(file: ChosenFile): Promise<Backup> {
  if (file.size > MOST_MEGABYTES * 1e6) {
    throw refusal(`This file is over ${MOST_MEGABYTES} MB, which is too large for a backup.`);
  }
  const text = (await file.text()).trim();
  // Found without parsing, so that a file that was cut off is not called foreign.
  if (!text.includes(`"${APP}"`) || !/"format"\s*:/.test(text)) {
    throw refusal('This file is not a Yoga Pose Guide backup.');
  }
  if (Number(/"format"\s*:\s*(\d+)/.exec(text)?.[1]) > FORMAT_VERSION) {
    throw refusal('This backup was made by a newer version of the app. Update the app first.');
  }
  let backup: Backup;
  try {
    backup = unpack(text);
  } catch {
    throw refusal(DAMAGED);
  }
  const problem = brokenLimit(backup.data);
  if (problem) throw refusal(problem);
  return backup;
}

/** "2 plans, 14 completed sessions, 1 favourite and 0 saved stories" */
export function describeContents({ plans, history, favourites, savedStories }: UserData): string {
  const done = Object.values(history)
    .flatMap((month) => Object.values(month))
    .filter(({ status }) => status === 'done');
  const counts = [
    counted(plans.length, 'plan'),
    counted(done.length, 'completed session'),
    counted(favourites.length, 'favourite'),
  ];
  return `${counts.join(', ')} and ${counted(savedStories.length, 'saved story', 'saved stories')}`;
}
