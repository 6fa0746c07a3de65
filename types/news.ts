export const TOPICS = ['yoga', 'fitness'] as const;
export type Topic = (typeof TOPICS)[number];

export interface NewsItem {
  /** The link, hashed. */
  id: string;
  topic: Topic;
  title: string;
  link: string;
  source: string;
  publishedAt: string;
  /** The other publishers that carry the same story. */
  alsoIn: string[];
}

export interface NewsCache {
  topic: Topic;
  items: NewsItem[];
  fetchedAt: string;
}
