import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useConditions } from '@/hooks/useConditions';
import { CONDITION_NAMES } from '@/rules/conditions';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function HealthSettings(): ReactElement {
  const names = useConditions().map((condition) => CONDITION_NAMES[condition]);
  return (
    <SettingsGroup title="Health">
      <SettingsRow
        icon="heart-outline"
        label="My conditions"
        description={names.join(', ') || 'Put the cautions that concern you first'}
        onPress={() => router.navigate('/conditions')}
      />
    </SettingsGroup>
  );
}
