import type { NewsItem } from '@/types/news';

import { changeUserData } from './userData';

/** The whole story is kept, because it soon leaves the feed. */
export function toggleSavedStory(story: NewsItem): Promise<void> {
  return changeUserData((data) => {
    const others = data.savedStories.filter(({ link }) => link !== story.link);
    return {
      ...data,
      savedStories: others.length < data.savedStories.length ? others : [story, ...others],
    };
  });
}
