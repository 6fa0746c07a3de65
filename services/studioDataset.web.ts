import type { Dataset } from '@/types/place';

/** In a file of its own, which a browser need not download and parse before the app starts. */
export const loadDataset = async (): Promise<Dataset> =>
  (await import('@/data/studios/sample.json')).default;
