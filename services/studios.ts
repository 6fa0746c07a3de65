import { createPlaceSource } from '@/rules/places/search';
import type { Dataset, DatasetInfo } from '@/types/place';

// Read on first use. metro.config.js puts the imported dataset in the sample's place.
const load = (): Dataset => require('@/data/studios/sample.json');

export const placeSource = createPlaceSource(load);

export const datasetInfo = (): DatasetInfo => load().info;
