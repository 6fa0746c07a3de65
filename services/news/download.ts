import { Platform } from 'react-native';

import type { Topic } from '@/types/news';
import { within } from '@/utils/timeout';

const TIMEOUT_MS = 15_000;
const MOST_BYTES = 2_000_000;

/** The service answered 429 or 503. */
export class BusyError extends Error {
  constructor(readonly retryAfterMs: number) {
    super('The news service is busy');
  }
}

// In a browser the development server relays this path.
export const feedAddress = (topic: Topic): string =>
  `${Platform.OS === 'web' ? '' : 'https://news.google.com'}/rss/search?q=${topic}&hl=en-US&gl=US&ceid=US:en`;

async function read(address: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(address, { signal });
  if (response.status === 429 || response.status === 503) {
    throw new BusyError(1000 * Number(response.headers.get('Retry-After')) || 0);
  }
  if (!response.ok) throw new Error(`The news service answered ${response.status}`);
  if (Number(response.headers.get('Content-Length')) > MOST_BYTES)
    throw new Error('The feed is over 2 MB');
  const text = await response.text();
  if (text.length > MOST_BYTES) throw new Error('The feed is over 2 MB');
  return text;
}

export function download(address: string): Promise<string> {
  const request = new AbortController();
  return within(TIMEOUT_MS, read(address, request.signal)).finally(() => request.abort());
}
