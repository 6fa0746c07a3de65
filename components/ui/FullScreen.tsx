import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

import { PushedHeader } from './PushedHeader';
import { Screen } from './Screen';

interface FullScreenProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Covers the current screen for as long as it is rendered, and leaves that screen's state alone. */
export function FullScreen({ title, onClose, footer, children }: FullScreenProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen inModal header={<PushedHeader title={title} onBack={onClose} />} footer={footer}>
        {children}
      </Screen>
    </Modal>
  );
}
