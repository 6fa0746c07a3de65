import { useScrollToTop } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SearchBar } from '@/components/ui/SearchBar';
import { prepareSearch, usePoseSearch } from '@/hooks/usePoseSearch';
import { space } from '@/theme';
import type { Pose } from '@/types/pose';

import { FinderContext, FinderTop, FIRST_SCREENFUL } from './FinderTop';
import { usePoseRowHeight } from './PoseSummary';

const NOT_YET: Pose[] = [];

interface PoseFinderProps {
  renderPose: (pose: Pose) => ReactElement;
  /** For the search field. */
  testID?: string;
}

/** The searchable, filterable catalogue. */
export function PoseFinder({ renderPose, testID }: PoseFinderProps): ReactElement {
  const search = usePoseSearch();
  const list = useRef<FlatList<Pose>>(null);
  useScrollToTop(list);
  const height = usePoseRowHeight();

  // Keyed by place, so that a keystroke refills the rows on screen instead of building new ones.
  const renderRow = useCallback(
    (pose: Pose, place: number) => (
      <View key={place} style={[styles.row, { height }]}>
        {renderPose(pose)}
      </View>
    ),
    [height, renderPose]
  );

  // Rows below the first screenful come in a later render, which yields to input.
  const settled = useDeferredValue(search.shown, NOT_YET);
  const rows = useMemo(
    () => (
      <FlatList
        ref={list}
        data={settled.slice(FIRST_SCREENFUL)}
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({
          index,
          length: height,
          offset: height * (FIRST_SCREENFUL + index),
        })}
        initialNumToRender={FIRST_SCREENFUL}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={30}
        windowSize={5}
        renderItem={({ item, index }) => renderRow(item, index)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={FinderTop}
      />
    ),
    [settled, height, renderRow]
  );
  const minHeight = settled === search.shown ? 0 : FIRST_SCREENFUL * height;

  // Scrolling before the rows change spares the browser a second layout.
  const type = (text: string): void => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    search.setQuery(text);
  };

  return (
    <FinderContext value={{ search, renderRow, minHeight }}>
      <View style={styles.search}>
        <SearchBar
          testID={testID}
          label="Search poses and mudras"
          placeholder="English or Sanskrit name"
          value={search.query}
          onChange={type}
          onFocus={prepareSearch}
        />
      </View>
      {rows}
    </FinderContext>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { paddingTop: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
