import { useScrollToTop } from 'expo-router';
import { Fragment, useCallback, useDeferredValue, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBar } from '@/components/ui/SearchBar';
import { useHeldWhileTyping } from '@/hooks/useHeldWhileTyping';
import { prepareSearch, usePoseSearch } from '@/hooks/usePoseSearch';
import { space } from '@/theme';
import type { Pose } from '@/types/pose';

import { FinderContext, FinderTop } from './FinderTop';
import { usePoseRowHeight } from './PoseSummary';

/** The title, the search field, the filters and the bottom bar take at least this height. */
const AROUND_THE_ROWS = 240;

function prepareForTyping(): void {
  setTimeout(() => {
    prepareSearch();
    // A module runs at its first use, which for these would be in the middle of a word.
    void [Banner, Button, EmptyState];
  });
}

interface PoseFinderProps {
  /** `slot` gives the row its height and the gap above it. */
  renderPose: (pose: Pose, slot: ViewStyle) => ReactElement;
  /** For the search field. */
  testID?: string;
}

/** The searchable, filterable catalogue. */
export function PoseFinder({ renderPose, testID }: PoseFinderProps): ReactElement {
  const search = usePoseSearch();
  const list = useRef<FlatList<Pose>>(null);
  const isScrolled = useRef(false);
  useScrollToTop(list);
  const height = usePoseRowHeight();
  const screenful = Math.max(
    1,
    Math.ceil((useWindowDimensions().height - AROUND_THE_ROWS) / height)
  );
  const { slot } = useMemo(
    () => StyleSheet.create({ slot: { height: height - space.sm, marginTop: space.sm } }),
    [height]
  );

  // Keyed by place, so that a keystroke refills the rows on screen instead of building new ones.
  const renderRow = useCallback(
    (pose: Pose, place: number) => <Fragment key={place}>{renderPose(pose, slot)}</Fragment>,
    [slot, renderPose]
  );

  // Rows below the first screenful follow once the typing pauses, in a render that yields to input.
  const settled = useDeferredValue(useHeldWhileTyping(search.shown, search.query));
  const rows = useMemo(
    () => (
      <FlatList
        ref={list}
        data={settled.slice(screenful)}
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({
          index,
          length: height,
          offset: height * (screenful + index),
        })}
        // The header fills the screen. The list has its full height all the same, so it scrolls at once.
        initialNumToRender={0}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={30}
        windowSize={5}
        renderItem={({ item, index }) => renderRow(item, index)}
        onScroll={({ nativeEvent }) => {
          isScrolled.current = nativeEvent.contentOffset.y > 0;
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={FinderTop}
      />
    ),
    [settled, height, screenful, renderRow]
  );
  const minHeight = settled === search.shown ? 0 : screenful * height;

  // Scrolling before the rows change spares the browser a second layout.
  const type = (text: string): void => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    search.setQuery(text);
  };

  return (
    <FinderContext value={{ search, renderRow, screenful, minHeight }}>
      <View style={styles.search}>
        <SearchBar
          testID={testID}
          label="Search poses and mudras"
          placeholder="English or Sanskrit name"
          value={search.query}
          onChange={type}
          onFocus={prepareForTyping}
        />
      </View>
      {rows}
    </FinderContext>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
