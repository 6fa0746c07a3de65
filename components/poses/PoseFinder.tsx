import { useDeferredValue, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBar } from '@/components/ui/SearchBar';
import { prepareSearch, usePoseSearch } from '@/hooks/usePoseSearch';
import { NO_FILTER } from '@/rules/poses/filter';
import { space } from '@/theme';
import type { Pose } from '@/types/pose';

import { FilterBar } from './FilterBar';
import { SearchHints } from './SearchHints';

interface PoseFinderProps {
  renderPose: (pose: Pose) => ReactElement;
  /** For the search field. */
  testID?: string;
}

const FIRST_SCREENFUL = 6;

// Fixed, because a list that measures its rows can lose its place in a fast scroll and stay blank.
const ROW_HEIGHT = 104;

// Keyed by place, so that a keystroke refills the rows on screen instead of building new ones.
const placeOf = (_: Pose, index: number): string => String(index);

interface SlotProps extends Pick<PoseFinderProps, 'renderPose'> {
  pose: Pose;
  index: number;
  height: number;
}

/** A row below the first screenful follows a keystroke later, and yields to the next one. */
function Slot({ pose, index, height, renderPose }: SlotProps): ReactElement {
  const mayWait = index >= FIRST_SCREENFUL && index < 4 * FIRST_SCREENFUL;
  const settled = useDeferredValue<Pose | null>(pose, mayWait ? null : pose);
  const shown = index < FIRST_SCREENFUL ? pose : settled;
  return <View style={[styles.slot, { height }]}>{shown && renderPose(shown)}</View>;
}

/** The searchable, filterable catalogue. */
export function PoseFinder({ renderPose, testID }: PoseFinderProps): ReactElement {
  const search = usePoseSearch();
  const { query, setQuery, kind, setKind, filter, setFilter, shown } = search;
  const list = useRef<FlatList<Pose>>(null);
  const height = Math.round(ROW_HEIGHT * Math.min(Math.max(useWindowDimensions().fontScale, 1), 2));
  const searching = query.trim() !== '';

  // Scrolling before the rows change spares the browser a second layout.
  const type = (text: string): void => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(text);
  };

  return (
    <>
      <View style={styles.search}>
        <SearchBar
          testID={testID}
          label="Search poses and mudras"
          placeholder="English or Sanskrit name"
          value={query}
          onChange={type}
          onFocus={prepareSearch}
        />
      </View>
      <FlatList
        ref={list}
        data={shown}
        keyExtractor={placeOf}
        getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
        initialNumToRender={FIRST_SCREENFUL}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={30}
        windowSize={5}
        renderItem={({ item, index }) => (
          <Slot height={height} pose={item} index={index} renderPose={renderPose} />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <FilterBar kind={kind} setKind={setKind} filter={filter} setFilter={setFilter} />
            {searching && <SearchHints search={search} />}
          </>
        }
        ListEmptyComponent={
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
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  slot: { paddingTop: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
