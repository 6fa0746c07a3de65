import type { Dataset } from '@/types/place';

/** metro.config.js puts the imported dataset in the sample's place. */
export const loadDataset = async (): Promise<Dataset> => require('@/data/studios/sample.json');
