import { useRef, useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { backupName, describeContents, readBackup, writeBackup, type Backup } from '@/rules/backup';
import { dayOf } from '@/rules/days';
import { formatShortDay } from '@/rules/schedule/labels';
import { chooseFile, offerFile } from '@/services/files';
import { changeUserData, useUserData } from '@/stores/userData';
import { describeError, FriendlyError } from '@/utils/errors';

interface RestorePreview {
  day: string;
  incoming: string;
  current: string;
  confirm: () => void;
  cancel: () => void;
}

interface BackupActions {
  exportAll: () => void;
  chooseBackup: () => void;
  preview: RestorePreview | null;
  /** Why the last export or restore failed. */
  problem: { title: string; sentence: string } | null;
}

function exportFailure(): never {
  throw new FriendlyError('Data not exported', 'The file could not be made. Check for free space.');
}

export function useBackup(): BackupActions {
  const showToast = useToast();
  const [chosen, setChosen] = useState<Backup | null>(null);
  const [problem, setProblem] = useState<BackupActions['problem']>(null);
  const isBusy = useRef(false);

  // One at a time: the system refuses a second sheet or picker while one is open.
  const run = (work: () => Promise<void>): void => {
    if (isBusy.current) return;
    isBusy.current = true;
    setProblem(null);
    void work()
      .catch((error: unknown) => setProblem(describeError(error)))
      .finally(() => (isBusy.current = false));
  };

  return {
    problem,
    exportAll: () =>
      run(async () => {
        const now = new Date();
        const json = writeBackup(useUserData.getState().data, now);
        await offerFile(backupName(now), json).catch(exportFailure);
      }),
    chooseBackup: () =>
      run(async () => {
        const file = await chooseFile();
        if (file) setChosen(await readBackup(file));
      }),
    preview: chosen && {
      day: formatShortDay(dayOf(new Date(chosen.exportedAt))),
      incoming: describeContents(chosen.data),
      current: describeContents(useUserData.getState().data),
      cancel: () => setChosen(null),
      confirm: () =>
        run(async () => {
          setChosen(null);
          await changeUserData(() => chosen.data);
          showToast({ text: 'Your data is restored' });
        }),
    },
  };
}
