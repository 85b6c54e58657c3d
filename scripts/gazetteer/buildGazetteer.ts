import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ChartPlace } from '../../domain/charts/chartFeatures';
import { createGazetteer, GAZETTEER_FILE_PATH } from '../../domain/places/gazetteer';
import { GENERATED_DIRECTORY } from '../paths';
import { mergePlaces } from './mergePlaces';
import { readTowns } from './readTowns';

const CHART_PLACES_PATH = path.join(GENERATED_DIRECTORY, 'charts/places.json');
const OUTPUT_PATH = path.join(GENERATED_DIRECTORY, GAZETTEER_FILE_PATH);

/** Returns no places when no chart has been built. */
function readChartPlaces(): ChartPlace[] {
  return existsSync(CHART_PLACES_PATH) ? JSON.parse(readFileSync(CHART_PLACES_PATH, 'utf8')) : [];
}

const gazetteer = createGazetteer(mergePlaces(readChartPlaces(), readTowns()));
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(gazetteer));
