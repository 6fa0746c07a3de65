import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Row } from '@/components/ui/Row';
import { useNewsFeed } from '@/hooks/useNewsFeed';
import { useNewStories } from '@/hooks/useNewsMarks';
import { dayOf } from '@/rules/days';
import { updatedLabel } from '@/rules/news/labels';
import type { Topic } from '@/types/news';

import { StoryList } from './StoryList';

const NOTHING = {
  offline: {
    icon: 'cloud-offline-outline',
    title: "You're offline",
    sentence: 'The news loads once you are connected.',
  },
  failed: {
    icon: 'newspaper-outline',
    title: 'The news could not be loaded',
    sentence: 'The news service failed.',
  },
} as const;

export function TopicFeed({ topic, now }: { topic: Topic; now: number }): ReactElement {
  const { feed, loading, refreshing, offline, failed, refresh } = useNewsFeed(topic);
  const retry = { label: 'Retry', onPress: refresh };
  return (
    <StoryList
      stories={feed?.items ?? []}
      newIds={useNewStories(topic, feed)}
      now={now}
      refreshing={refreshing}
      onRefresh={refresh}
      ListHeaderComponent={
        feed && (
          <>
            <Row>
              <AppText variant="caption" color="second" style={styles.updated}>
                {updatedLabel(feed.fetchedAt, dayOf(new Date(now)))}
              </AppText>
              <RefreshButton refreshing={refreshing} onRefresh={refresh} />
            </Row>
            {offline && (
              <Banner tone="neutral" icon="cloud-offline-outline" text="Offline" action={retry} />
            )}
            {failed && !offline && <Banner tone="error" text="Could not refresh" action={retry} />}
          </>
        )
      }
      ListEmptyComponent={
        loading ? (
          <Loading text="Loading the news" />
        ) : (
          <EmptyState {...NOTHING[offline ? 'offline' : 'failed']}>
            <Button title="Retry" onPress={refresh} />
          </EmptyState>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ updated: { flex: 1, paddingBottom: 4 } });
