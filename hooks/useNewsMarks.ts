import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import * as v from 'valibot';

import { openWebPage } from '@/services/browser';
import { queryClient } from '@/services/queryClient';
import { readCache, writeCache } from '@/services/storage/cache';
import { toggleSavedStory } from '@/stores/savedStories';
import { useUserData } from '@/stores/userData';
import type { NewsCache, NewsItem, Topic } from '@/types/news';

import { useAttempt } from './useAttempt';

const IdsSchema = v.array(v.string());
const READ = 'news/read';
const MOST_READ = 500;

/** The ids that were not there at the last visit. On a first visit nothing is new. */
export function useNewStories(topic: Topic, feed: NewsCache | null): string[] {
  const name = `news/seen/${topic}`;
  const [seen, setSeen] = useState<string[] | null>();
  useFocusEffect(useCallback(() => void readCache(name, IdsSchema).then(setSeen), [name]));
  useEffect(() => {
    if (feed && seen !== undefined)
      void writeCache(
        name,
        feed.items.map(({ id }) => id)
      );
  }, [name, feed, seen]);
  return (feed?.items ?? []).map(({ id }) => id).filter((id) => seen && !seen.includes(id));
}

export const useSavedStories = (): NewsItem[] => useUserData(({ data }) => data.savedStories);

interface StoryState {
  isRead: boolean;
  isSaved: boolean;
  open: () => void;
  toggleSaved: () => void;
}

export function useStory(story: NewsItem): StoryState {
  const attempt = useAttempt();
  const { data: read } = useQuery(
    { queryKey: [READ], queryFn: () => readCache(READ, IdsSchema), staleTime: Infinity },
    queryClient
  );
  return {
    isRead: read?.includes(story.id) ?? false,
    isSaved: useSavedStories().some(({ link }) => link === story.link),
    toggleSaved: () => void attempt(toggleSavedStory(story)),
    open() {
      void attempt(openWebPage(story.link));
      const ids = [...new Set([story.id, ...(read ?? [])])].slice(0, MOST_READ);
      queryClient.setQueryData([READ], ids);
      void writeCache(READ, ids);
    },
  };
}
