import type { NewsItem } from '@/types/news';
import { foldText } from '@/utils/foldText';

const MOST_STORIES = 50;

const OFF_TOPIC = [
  /\blenovo\b|\bthink(pad|book)\b/i,
  /\byoga (slim|pro|book|tab) ?\d|\byoga \d+i\b/i,
  /\bfitness (to (stand trial|plead|practi[sc]e|serve)|for (office|trial))\b/i,
];

/** Newest first, one for each link and headline, and at most 50. */
export function storiesOf(articles: NewsItem[]): NewsItem[] {
  const links = new Set<string>();
  const stories = new Map<string, NewsItem>();
  for (const article of [...articles].sort(
    (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt)
  )) {
    if (links.has(article.link) || OFF_TOPIC.some((pattern) => pattern.test(article.title)))
      continue;
    links.add(article.link);
    const headline = foldText(article.title);
    const story = stories.get(headline);
    if (!story) stories.set(headline, { ...article, alsoIn: [] });
    else if (![story.source, ...story.alsoIn].includes(article.source))
      story.alsoIn.push(article.source);
  }
  return [...stories.values()].slice(0, MOST_STORIES);
}
