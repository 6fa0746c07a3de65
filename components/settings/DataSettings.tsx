import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useFavourites } from '@/hooks/useFavourite';
import { counted } from '@/utils/plural';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function DataSettings(): ReactElement {
  const { count, clear } = useFavourites();
  const [confirming, setConfirming] = useState(false);
  return (
    <SettingsGroup title="Your data">
      <SettingsRow
        icon="star-outline"
        label="Clear favourites"
        description={count > 0 ? counted(count, 'favourite') : 'You have no favourites'}
        onPress={count > 0 ? () => setConfirming(true) : undefined}
      />
      <SettingsRow
        icon="information-circle-outline"
        label="About"
        description="Privacy and data credits"
        onPress={() => router.navigate('/about')}
      />
      {confirming && (
        <ConfirmDialog
          destructive
          icon="star-outline"
          title="Clear favourites?"
          sentence={`This removes ${counted(count, 'favourite')}. Your plans stay as they are.`}
          confirmTitle="Clear"
          onConfirm={() => {
            setConfirming(false);
            clear();
          }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </SettingsGroup>
  );
}
