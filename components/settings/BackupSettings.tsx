import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useBackup } from '@/hooks/useBackup';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function BackupSettings(): ReactElement {
  const { exportAll, chooseBackup, preview, problem } = useBackup();
  return (
    <SettingsGroup title="Backup">
      {problem && <Banner tone="error" text={problem.title} detail={problem.sentence} />}
      <SettingsRow
        icon="share-outline"
        label="Export data"
        description="One file with all you have saved, including My conditions"
        onPress={exportAll}
      />
      <SettingsRow
        icon="download-outline"
        label="Restore from a file"
        description="Shows what it holds before anything is replaced"
        onPress={chooseBackup}
      />
      {preview && (
        <ConfirmDialog
          destructive
          icon="download-outline"
          title="Restore this backup?"
          sentence={`The backup of ${preview.day} holds ${preview.incoming}.\n\nIt replaces your settings, conditions and what is here now: ${preview.current}.`}
          confirmTitle="Restore"
          onConfirm={preview.confirm}
          onCancel={preview.cancel}
        />
      )}
    </SettingsGroup>
  );
}
