import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import type { PoseSearch } from '@/hooks/usePoseSearch';
import { useSetting } from '@/hooks/useSetting';
import { NO_FILTER } from '@/rules/poses/filter';
import { space } from '@/theme';
import { counted } from '@/utils/plural';

const matches = (count: number): string => counted(count, 'match', 'matches');

// After one or two letters nearly everything matches, and a pointer would only be noise.
const SHORTEST_POINTED_QUERY = 3;

/** Points to the matches that the list does not show. */
export function SearchHints({ search }: { search: PoseSearch }): ReactElement {
  const { query, shown, kind, nearMiss, hiddenByFilter, hiddenToAvoid, inOtherKind } = search;
  const [, setHidesAvoided] = useSetting('hidePosesToAvoid');
  const other = kind === 'pose' ? 'mudra' : 'pose';
  const hints = [
    {
      count: hiddenByFilter,
      reason: 'hidden by filters',
      action: { label: 'Clear filters', onPress: () => search.setFilter(NO_FILTER) },
    },
    {
      count: hiddenToAvoid,
      reason: 'to avoid with your conditions',
      action: { label: 'Stop hiding', onPress: () => setHidesAvoided(false) },
    },
    {
      count: inOtherKind,
      reason: `among ${other}s`,
      action: { label: `Show ${other}s`, onPress: () => search.setKind(other) },
    },
  ];
  const worthPointing = shown.length === 0 || query.trim().length >= SHORTEST_POINTED_QUERY;
  return (
    <View style={styles.hints}>
      {hints
        .filter(({ count }) => count > 0 && worthPointing)
        .map(({ count, reason, action }) => (
          <Banner key={reason} text={`${matches(count)} ${reason}`} action={action} />
        ))}
      {nearMiss && shown.length > 0 && (
        <AppText variant="label" color="second">
          Did you mean…
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hints: { gap: space.sm } });
