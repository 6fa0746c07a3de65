import { useMemo, useState } from 'react';

import { NO_FILTER, sortMatches, type PoseFilter, type SortedMatches } from '@/rules/poses/filter';
import { createPoseSearch } from '@/rules/poses/search';
import { CATALOGUE } from '@/services/catalogue';
import { useUserData } from '@/stores/userData';
import type { PoseKind } from '@/types/pose';

const search = createPoseSearch(CATALOGUE);

// After one or two letters nearly everything matches, and a pointer would only be noise.
const SHORTEST_POINTED_QUERY = 3;

export interface PoseSearch extends SortedMatches {
  query: string;
  setQuery: (query: string) => void;
  kind: PoseKind;
  setKind: (kind: PoseKind) => void;
  filter: PoseFilter;
  setFilter: (filter: PoseFilter) => void;
  nearMiss: boolean;
  /** Whether to point to the matches that are not shown. */
  worthPointing: boolean;
}

/** Before the first key: a near miss builds both indexes, and single letters warm the ranking. */
export const prepareSearch = (): void => ['shavasaan pse', 'a', 's'].forEach(search);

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

  const worthPointing =
    query.trim().length >= (matches.shown.length === 0 ? 1 : SHORTEST_POINTED_QUERY);
  return { query, setQuery, kind, setKind, filter, setFilter, nearMiss, worthPointing, ...matches };
}
