import path from 'node:path';

import { GENERATED_DIRECTORY, MARINE_DATA_DIRECTORY } from '../paths';

export const ARCHIVE_FILE_NAME = 'sternlight.pmtiles';
export const PLACES_FILE_NAME = 'places.json';

export const ENC_DIRECTORY = path.join(MARINE_DATA_DIRECTORY, 'enc');

/** Served by the preview and bundled into the apps as a whole, so it holds only the two files. */
export const CHART_DIRECTORY = path.join(GENERATED_DIRECTORY, 'charts');

/** Downloads, converted cells and work in progress. It is safe to delete. */
export const CHART_CACHE_DIRECTORY = path.join(GENERATED_DIRECTORY, 'chart-cache');
