import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GAZETTEER_FILE_PATH, type Gazetteer } from '../../../domain/places/gazetteer';
import { ASSETS_DIRECTORY } from '../core/assets';

export interface PlacesDependencies {
  loadGazetteer: () => Gazetteer;
}

export function createPlacesDependencies(): PlacesDependencies {
  const filePath = path.join(ASSETS_DIRECTORY, GAZETTEER_FILE_PATH);
  return { loadGazetteer: () => JSON.parse(readFileSync(filePath, 'utf8')) };
}
