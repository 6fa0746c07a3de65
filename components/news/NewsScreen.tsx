import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { RadioChips } from '@/components/ui/RadioChips';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSavedStories } from '@/hooks/useNewsMarks';
import { useNow } from '@/hooks/useNow';
import { space } from '@/theme';
import type { Topic } from '@/types/news';

import { StoryList } from './StoryList';
import { TopicFeed } from './TopicFeed';

const NAMES = { yoga: 'Yoga', fitness: 'Fitness', saved: 'Saved' };

export function NewsScreen(): ReactElement {
  const [shown, setShown] = useState<Topic | 'saved'>('yoga');
  const saved = useSavedStories();
  const now = useNow();
  return (
    <Screen inTab header={<TabHeader title="News" subtitle="Yoga and fitness, free every day" />}>
      <View style={styles.chips}>
        <RadioChips label="Topic" names={NAMES} value={shown} onChange={setShown} />
      </View>
      {shown === 'saved' ? (
        <StoryList
          stories={saved}
          now={now}
          ListEmptyComponent={
            <EmptyState
              icon="bookmark-outline"
              title="Nothing saved"
              sentence="Tap the bookmark on a story to keep it here."
            />
          }
        />
      ) : (
        <TopicFeed key={shown} topic={shown} now={now} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: space.lg, paddingTop: space.sm } });
