import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export default function NewsRoute(): ReactElement {
  return (
    <Screen inTab header={<TabHeader title="News" subtitle="Yoga and fitness today" />}>
      <EmptyState
        icon="newspaper-outline"
        title="Not built yet"
        sentence="Daily news is not in this version."
      />
    </Screen>
  );
}
