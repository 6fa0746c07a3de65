import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PoseSearch } from '@/hooks/usePoseSearch';
import { NO_FILTER } from '@/rules/poses/filter';
import type { Pose } from '@/types/pose';

import { FilterBar } from './FilterBar';
import { KindSwitch } from './KindSwitch';
import { SearchHints } from './SearchHints';

interface Finder {
  search: PoseSearch;
  renderRow: (pose: Pose, place: number) => ReactElement;
  /** How many rows fit on the screen. */
  screenful: number;
  /** Keeps the rows below out of view until they have followed the search. */
  minHeight: number;
}

/** Reaches the list's header without a render of the list. */
export const FinderContext = createContext<Finder | null>(null);

/** The filters and the first screenful of rows: all that a keystroke has to redraw at once. */
export function FinderTop(): ReactElement | null {
  const finder = useContext(FinderContext);
  if (!finder) return null;
  const { search, renderRow, screenful, minHeight } = finder;
  const { query, setQuery, kind, setKind, filter, setFilter, shown } = search;
  const searching = query.trim() !== '';
  return (
    <>
      <KindSwitch
        kind={kind}
        setKind={setKind}
        inOtherKind={search.worthPointing ? search.inOtherKind : 0}
      />
      <FilterBar filter={filter} setFilter={setFilter} />
      <SearchHints search={search} />
      <View style={{ minHeight }}>
        {shown.slice(0, screenful).map(renderRow)}
        {shown.length === 0 && (
          <EmptyState
            icon="search-outline"
            title="No poses match"
            sentence={
              filter.favouritesOnly && !searching
                ? 'Tap the star on a pose to keep it here.'
                : 'Try another spelling, or fewer filters.'
            }
          >
            <Button
              title={searching ? 'Clear search' : 'Clear filters'}
              onPress={() => (searching ? setQuery('') : setFilter(NO_FILTER))}
            />
          </EmptyState>
        )}
      </View>
    </>
  );
}
