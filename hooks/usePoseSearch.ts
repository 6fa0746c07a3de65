import { useMemo, useState } from 'react';

import { NO_FILTER, sortMatches, type PoseFilter, type SortedMatches } from '@/rules/poses/filter';
import { createPoseSearch } from '@/rules/poses/search';
import { CATALOGUE } from '@/services/catalogue';
import { useUserData } from '@/stores/userData';
import type { PoseKind } from '@/types/pose';

const search = createPoseSearch(CATALOGUE);

export interface PoseSearch extends SortedMatches {
  query: string;
  setQuery: (query: string) => void;
  kind: PoseKind;
  setKind: (kind: PoseKind) => void;
  filter: PoseFilter;
  setFilter: (filter: PoseFilter) => void;
  nearMiss: boolean;
}

/** A near miss needs both indexes, so this builds them before the first key. */
export const prepareSearch = (): void => void setTimeout(() => search('shavasaan pse'));

export function usePoseSearch(): PoseSearch {
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<PoseKind>('pose');
  const [filter, setFilter] = useState(NO_FILTER);
  // Null while unused, so that starring a pose does not render the whole list.
  const favourites = useUserData(({ data }) => (filter.favouritesOnly ? data.favourites : null));
  const hiddenFor = useUserData(({ data: { settings } }) =>
    settings.hidePosesToAvoid ? settings.conditions : null
  );

  const { poses, nearMiss } = useMemo(() => search(query), [query]);
  const matches = useMemo(
    () =>
      sortMatches(poses, kind, filter, {
        favouriteIds: favourites?.map(({ poseId }) => poseId) ?? [],
        hiddenFor: hiddenFor ?? [],
      }),
    [poses, kind, filter, favourites, hiddenFor]
  );

  return { query, setQuery, kind, setKind, filter, setFilter, nearMiss, ...matches };
}
