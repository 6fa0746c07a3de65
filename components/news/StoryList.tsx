import type { ReactElement } from 'react';
import { SectionList, type SectionListProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { bodyStyles } from '@/components/ui/ScrollBody';
import { dayOf } from '@/rules/days';
import { sectionsOf } from '@/rules/news/labels';
import type { NewsItem } from '@/types/news';

import { NewsCard } from './NewsCard';

interface StoryListProps extends Omit<SectionListProps<NewsItem>, 'sections'> {
  stories: NewsItem[];
  newIds?: string[];
  now: number;
}

export function StoryList({ stories, newIds = [], now, ...list }: StoryListProps): ReactElement {
  return (
    <SectionList
      testID="news-list"
      sections={sectionsOf(stories, dayOf(new Date(now)))}
      keyExtractor={({ link }) => link}
      renderItem={({ item }) => (
        <NewsCard story={item} isNew={newIds.includes(item.id)} now={now} />
      )}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" aria-level={2} variant="subheading">
          {section.title}
        </AppText>
      )}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={bodyStyles.list}
      {...list}
    />
  );
}
