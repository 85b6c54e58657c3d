import type { CallableOptions } from 'firebase-functions/https';

import { lookUpPlaceNameEndpoint, searchPlacesEndpoint } from '../../../domain/places/place';
import { createCallable } from '../core/callable';
import type { ServerFeature } from '../core/context';
import { MAX_RATE_LIMITED_INSTANCES } from '../core/instanceRateLimit';
import type { PlacesDependencies } from './dependencies';
import { createPlacesContext, lookUpPlaceName, searchPlaces } from './placeHandlers';

const OPTIONS: CallableOptions = { memory: '512MiB', maxInstances: MAX_RATE_LIMITED_INSTANCES };

export function createPlacesFeature(dependencies: PlacesDependencies): ServerFeature {
  const context = createPlacesContext(dependencies);
  return {
    functions: {
      ...createCallable(context, searchPlacesEndpoint, searchPlaces, OPTIONS),
      ...createCallable(context, lookUpPlaceNameEndpoint, lookUpPlaceName, OPTIONS),
    },
    jobs: [],
  };
}
