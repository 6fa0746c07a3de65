import type { ReactElement } from 'react';

import { SettingsGroup } from './SettingsGroup';
import { VoiceChoice } from './VoiceChoice';

export function VoiceSettings(): ReactElement {
  return (
    <SettingsGroup title="Voice in sessions">
      <VoiceChoice />
    </SettingsGroup>
  );
}
