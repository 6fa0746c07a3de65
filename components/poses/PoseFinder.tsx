import type { ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBar } from '@/components/ui/SearchBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePoseSearch } from '@/hooks/usePoseSearch';
import { NO_FILTER } from '@/rules/poses/filter';
import { DIFFICULTY_NAMES } from '@/rules/poses/labels';
import { space } from '@/theme';
import { DIFFICULTIES, type Pose } from '@/types/pose';

interface PoseFinderProps {
  renderPose: (pose: Pose) => ReactElement;
  /** For the search field. */
  testID?: string;
}

/** The searchable, filterable catalogue. */
export function PoseFinder({ renderPose, testID }: PoseFinderProps): ReactElement {
  const { query, setQuery, kind, setKind, filter, setFilter, poses } = usePoseSearch();
  const clear = (): void => {
    setQuery('');
    setFilter(NO_FILTER);
  };
  return (
    <>
      <View style={styles.search}>
        <SearchBar
          testID={testID}
          label="Search poses and mudras"
          placeholder="Search by English or Sanskrit name"
          value={query}
          onChange={setQuery}
        />
      </View>
      <FlatList
        data={poses}
        keyExtractor={(pose) => pose.id}
        renderItem={({ item }) => renderPose(item)}
        initialNumToRender={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <SegmentedControl
              label="Show"
              segments={{ pose: 'Poses', mudra: 'Mudras' }}
              value={kind}
              onChange={setKind}
            />
            <ScrollView horizontal contentContainerStyle={styles.chips}>
              <Chip
                text="Favourites"
                icon="star"
                chosen={filter.favouritesOnly}
                onPress={() => setFilter({ ...filter, favouritesOnly: !filter.favouritesOnly })}
              />
              {DIFFICULTIES.map((level) => (
                <Chip
                  key={level}
                  text={DIFFICULTY_NAMES[level]}
                  chosen={filter.difficulty === level}
                  onPress={() =>
                    setFilter({ ...filter, difficulty: filter.difficulty === level ? null : level })
                  }
                />
              ))}
            </ScrollView>
          </>
        }
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="No poses match">
            <Button title="Clear search" onPress={clear} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  list: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  chips: { gap: space.sm },
});
