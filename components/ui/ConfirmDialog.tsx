import type { ReactElement } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  sentence: string;
  confirmTitle: string;
  cancelTitle?: string;
  destructive?: boolean;
  /** A third way out, such as a gentler action. */
  alternative?: { title: string; onPress: () => void };
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmTitle,
  cancelTitle = 'Cancel',
  destructive,
  alternative,
  onConfirm,
  onCancel,
  ...rest
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      {...rest}
      tone={destructive ? 'error' : 'accent'}
      onClose={onCancel}
      buttons={
        <>
          <ButtonRow>
            <Button title={cancelTitle} variant="outlined" onPress={onCancel} />
            <Button
              title={confirmTitle}
              variant={destructive ? 'destructive' : 'filled'}
              onPress={onConfirm}
            />
          </ButtonRow>
          {alternative && <Button variant="plain" {...alternative} />}
        </>
      }
    />
  );
}
