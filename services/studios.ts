import { createPlaceSource } from '@/rules/places/search';
import type { DatasetInfo } from '@/types/place';

import { loadDataset } from './studioDataset';

export const placeSource = createPlaceSource(loadDataset);

export const datasetInfo = async (): Promise<DatasetInfo> => (await loadDataset()).info;
