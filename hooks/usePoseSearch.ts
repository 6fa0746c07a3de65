import { useMemo, useState } from 'react';

import { NO_FILTER, passesFilter, type PoseFilter } from '@/rules/poses/filter';
import { searchPoses } from '@/rules/poses/search';
import { CATALOGUE } from '@/services/catalogue';
import { useUserData } from '@/stores/userData';
import type { Pose, PoseKind } from '@/types/pose';

export interface PoseSearch {
  query: string;
  setQuery: (query: string) => void;
  kind: PoseKind;
  setKind: (kind: PoseKind) => void;
  filter: PoseFilter;
  setFilter: (filter: PoseFilter) => void;
  poses: Pose[];
}

export function usePoseSearch(): PoseSearch {
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<PoseKind>('pose');
  const [filter, setFilter] = useState(NO_FILTER);
  const favourites = useUserData(({ data }) => (filter.favouritesOnly ? data.favourites : null));

  const poses = useMemo(() => {
    const favouriteIds = new Set(favourites?.map(({ poseId }) => poseId));
    return searchPoses(CATALOGUE, query).filter(
      (pose) => pose.kind === kind && passesFilter(pose, filter, favouriteIds)
    );
  }, [query, kind, filter, favourites]);

  return { query, setQuery, kind, setKind, filter, setFilter, poses };
}
