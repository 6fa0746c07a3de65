import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export default function PlacesRoute(): ReactElement {
  return (
    <Screen inTab header={<TabHeader title="Places" subtitle="Studios near you" />}>
      <EmptyState
        icon="location-outline"
        title="Not built yet"
        sentence="The studio finder is not in this version."
      />
    </Screen>
  );
}
