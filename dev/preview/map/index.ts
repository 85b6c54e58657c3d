import type { ChartStorage } from '../../../src/services/chartStorage';
import type { MapPrimitives } from '../../../src/services/mapPrimitives';

export const PREVIEW_SEAMARK_TILE_URL = '';
export const httpChartStorage = {} as ChartStorage;
export const leafletMapPrimitives = {} as MapPrimitives;
