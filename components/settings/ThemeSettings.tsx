import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting } from '@/hooks/useSetting';

import { SettingsGroup } from './SettingsGroup';

export function ThemeSettings(): ReactElement {
  const [theme, setTheme] = useSetting('theme');
  return (
    <SettingsGroup title="Theme">
      <SegmentedControl
        label="Theme"
        segments={{ system: 'System', light: 'Light', dark: 'Dark' }}
        value={theme}
        onChange={setTheme}
      />
    </SettingsGroup>
  );
}
