import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipChoice } from '@/components/ui/ChipChoice';
import type { PoseSearch } from '@/hooks/usePoseSearch';
import { useSetting } from '@/hooks/useSetting';
import { DIFFICULTY_NAMES } from '@/rules/poses/labels';
import { space } from '@/theme';
import { DIFFICULTIES } from '@/types/pose';

import { FilterDialog } from './FilterDialog';

type FilterBarProps = Pick<PoseSearch, 'filter' | 'setFilter'>;

export const FilterBar = memo(function FilterBar({
  filter,
  setFilter,
}: FilterBarProps): ReactElement {
  const [open, setOpen] = useState(false);
  const [hidesAvoided] = useSetting('hidePosesToAvoid');
  const inDialog = [filter.family, filter.bodyArea, hidesAvoided].filter(Boolean).length;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="button"
          icon="options-outline"
          text={inDialog > 0 ? `Filters (${inDialog})` : 'Filters'}
          chosen={inDialog > 0}
          onPress={() => setOpen(true)}
        />
        <Chip
          text="Favourites"
          icon="star"
          chosen={filter.favouritesOnly}
          onPress={() => setFilter({ ...filter, favouritesOnly: !filter.favouritesOnly })}
        />
        <ChipChoice
          values={DIFFICULTIES}
          names={DIFFICULTY_NAMES}
          chosen={filter.difficulty}
          onChange={(difficulty) => setFilter({ ...filter, difficulty })}
        />
      </ScrollView>
      {open && <FilterDialog filter={filter} onChange={setFilter} onClose={() => setOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg, marginTop: space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
