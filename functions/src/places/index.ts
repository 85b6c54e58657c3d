import { once } from 'es-toolkit';
import type { CallableOptions } from 'firebase-functions/https';

import { lookUpPlaceNameEndpoint, searchPlacesEndpoint } from '../../../domain/places/place';
import { createPlaceSearch } from '../../../domain/places/placeSearch';
import { createReverseLookup } from '../../../domain/places/reverseLookup';
import { createCallable } from '../core/callable';
import type { ServerContext, ServerFeature } from '../core/context';
import type { PlacesDependencies } from './dependencies';

const OPTIONS: CallableOptions = { memory: '512MiB' };

export function createPlacesFeature(context: ServerContext & PlacesDependencies): ServerFeature {
  // Every function loads this module, so each index is built by the first call that needs it.
  const getGazetteer = once(context.loadGazetteer);
  const getPlaceSearch = once(() => createPlaceSearch(getGazetteer()));
  const getReverseLookup = once(() => createReverseLookup(getGazetteer()));

  return {
    functions: {
      ...createCallable(
        context,
        searchPlacesEndpoint,
        async (_context, { input }) => ({ places: getPlaceSearch()(input) }),
        OPTIONS,
      ),
      ...createCallable(
        context,
        lookUpPlaceNameEndpoint,
        async (_context, { input }) => ({ name: getReverseLookup()(input) }),
        OPTIONS,
      ),
    },
    jobs: [],
  };
}
