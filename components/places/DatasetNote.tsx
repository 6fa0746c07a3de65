import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { useDatasetInfo } from '@/hooks/usePlaces';
import { formatShortDay } from '@/rules/schedule/labels';

export function DatasetNote(): ReactElement | null {
  const info = useDatasetInfo();
  if (!info) return null;
  const { isSample, sources, importedAt } = info;
  if (isSample) return <Banner text="Sample data" detail="These studios are made up." />;
  const credits = [...new Set(sources.map(({ credit }) => credit))].join('; ');
  return (
    <AppText variant="caption" color="second">
      Studios: {credits}. Imported {formatShortDay(importedAt.slice(0, 10))}.
    </AppText>
  );
}
