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

/** Points to the matches that the list does not show. */
export function SearchHints({ search }: { search: PoseSearch }): ReactElement | null {
  const { shown, kind, nearMiss, hiddenByFilter, hiddenToAvoid, inOtherKind } = search;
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
      // Lesser matches are only counted on their segment, so that the list does not jump mid-word.
      count: search.isBestInOtherKind ? inOtherKind : 0,
      reason: `among ${other}s`,
      action: { label: `Show ${other}s`, onPress: () => search.setKind(other) },
    },
  ];
  const pointers = hints.filter(({ count }) => count > 0 && search.worthPointing);
  const isGuess = nearMiss && shown.length > 0;
  if (pointers.length === 0 && !isGuess) return null;
  return (
    <View style={styles.hints}>
      {pointers.map(({ count, reason, action }) => (
        <Banner key={reason} text={`${matches(count)} ${reason}`} action={action} />
      ))}
      {isGuess && (
        <AppText variant="label" color="second">
          Did you mean…
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hints: { gap: space.sm } });
