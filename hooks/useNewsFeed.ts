import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { isOffline } from '@/services/network';
import { scheduleDailyRefresh } from '@/services/news/dailyRefresh';
import { fetchFeed, isDue, readFeed } from '@/services/news/feeds';
import { queryClient } from '@/services/queryClient';
import type { NewsCache, Topic } from '@/types/news';

import { useOffline } from './useOffline';
import { useOnReturn } from './useOnReturn';

const FAILURES = {
  offline: 'The news cannot refresh without a connection.',
  service: 'The news service failed. Try again later.',
};

interface NewsFeed {
  feed: NewsCache | null;
  loading: boolean;
  refreshing: boolean;
  offline: boolean;
  failed: boolean;
  refresh: () => void;
}

/** A topic's stored feed, at once, refreshed behind it when it is due. */
export function useNewsFeed(topic: Topic): NewsFeed {
  const showToast = useToast();
  const offline = useOffline();
  const [refreshing, setRefreshing] = useState(false);
  const query = useQuery(
    { queryKey: ['news', topic], queryFn: () => fetchFeed(topic), enabled: false },
    queryClient
  );
  const [checked, setChecked] = useState(false);

  const { refetch } = query;
  const fetchNow = useCallback(async () => {
    const { isError } = await refetch({ cancelRefetch: false });
    if (isError)
      showToast({ text: FAILURES[(await isOffline()) ? 'offline' : 'service'], tone: 'error' });
  }, [refetch, showToast]);

  // `offline` is a dependency, so a reconnect checks again.
  const check = useCallback(async () => {
    const stored = await readFeed(topic);
    if (stored) queryClient.setQueryData(['news', topic], stored);
    if (!offline && (await isDue(stored))) void fetchNow();
    setChecked(true);
  }, [topic, offline, fetchNow]);
  useOnReturn(check);
  useOnReturn(scheduleDailyRefresh);

  return {
    feed: query.data ?? null,
    loading: !checked || query.isFetching,
    refreshing,
    offline,
    failed: query.isError,
    refresh() {
      setRefreshing(true);
      void fetchNow().finally(() => setRefreshing(false));
    },
  };
}
