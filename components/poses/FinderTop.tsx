import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PoseSearch } from '@/hooks/usePoseSearch';
import { NO_FILTER } from '@/rules/poses/filter';
import type { Pose } from '@/types/pose';

import { FilterBar } from './FilterBar';
import { SearchHints } from './SearchHints';

export const FIRST_SCREENFUL = 6;

interface Finder {
  search: PoseSearch;
  renderRow: (pose: Pose, place: number) => ReactElement;
  /** Keeps the rows below out of view until they have followed the search. */
  minHeight: number;
}

/** Reaches the list's header without a render of the list. */
export const FinderContext = createContext<Finder | null>(null);

/** The filters and the first screenful of rows: all that a keystroke has to redraw at once. */
export function FinderTop(): ReactElement | null {
  const finder = useContext(FinderContext);
  if (!finder) return null;
  const { search, renderRow, minHeight } = finder;
  const { query, setQuery, kind, setKind, filter, setFilter, shown } = search;
  const searching = query.trim() !== '';
  return (
    <>
      <FilterBar kind={kind} setKind={setKind} filter={filter} setFilter={setFilter} />
      {searching && <SearchHints search={search} />}
      <View style={{ minHeight }}>
        {shown.slice(0, FIRST_SCREENFUL).map(renderRow)}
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
