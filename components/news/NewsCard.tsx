import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { useStory } from '@/hooks/useNewsMarks';
import { useShare } from '@/hooks/useShare';
import { relativeTime } from '@/rules/news/labels';
import { space } from '@/theme';
import type { NewsItem } from '@/types/news';
import { counted } from '@/utils/plural';

interface NewsCardProps {
  story: NewsItem;
  isNew: boolean;
  now: number;
}

export function NewsCard({ story, isNew, now }: NewsCardProps): ReactElement {
  const { title, source, link, alsoIn, publishedAt } = story;
  const { isRead, isSaved, open, toggleSaved } = useStory(story);
  const share = useShare();
  const others = alsoIn.length > 0 && `also in ${counted(alsoIn.length, 'other')}`;
  return (
    <Card testID="news-card" outline={isRead ? 'line' : 'accent'} style={styles.card}>
      <Tappable
        role="link"
        label={isRead ? `${title}, read` : title}
        onPress={open}
        style={styles.headline}
      >
        <AppText variant={isRead ? 'body' : 'strong'} color={isRead ? 'hint' : 'text'}>
          {title}
        </AppText>
      </Tappable>
      <Row gap="xs">
        {isNew && !isRead && <Tag text="New" />}
        <AppText variant="caption" color="second" style={styles.facts}>
          {[source, relativeTime(publishedAt, now), others].filter(Boolean).join(' · ')}
        </AppText>
        <IconButton
          role="checkbox"
          aria-checked={isSaved}
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          color="accentText"
          size={20}
          label={`Save for later: ${title}`}
          onPress={toggleSaved}
        />
        <IconButton
          icon="share-outline"
          color="accentText"
          size={20}
          label={`Share: ${title}`}
          onPress={() => share(`${title}\n${link}`)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: space.xs },
  headline: { paddingTop: space.md, paddingRight: space.md },
  facts: { flex: 1 },
});
