import { once } from 'es-toolkit';

import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Place, PlaceSearch } from '../../../domain/places/place';
import { createPlaceSearch } from '../../../domain/places/placeSearch';
import { createReverseLookup } from '../../../domain/places/reverseLookup';
import type { CallRequest } from '../core/context';
import { createInstanceRateLimit, type CountRequest } from '../core/instanceRateLimit';
import { createRateLimitRefusal } from '../core/rateLimit';
import type { PlacesDependencies } from './dependencies';

/** The app's search field sends at most 200 a minute, because of its debounce. */
export const MAX_PLACE_REQUESTS_PER_MINUTE = 240;

/** The state that one instance keeps between calls. */
interface PlacesContext {
  getPlaceSearch: () => (search: PlaceSearch) => Place[];
  getReverseLookup: () => (coordinates: Coordinates) => string;
  countRequest: CountRequest;
}

export function createPlacesContext({ loadGazetteer }: PlacesDependencies): PlacesContext {
  // Every function loads this module, so each index is built by the first call that needs it.
  const getGazetteer = once(loadGazetteer);
  return {
    getPlaceSearch: once(() => createPlaceSearch(getGazetteer())),
    getReverseLookup: once(() => createReverseLookup(getGazetteer())),
    countRequest: createInstanceRateLimit(MAX_PLACE_REQUESTS_PER_MINUTE),
  };
}

async function enforceRateLimit({ countRequest }: PlacesContext, userId: string): Promise<void> {
  const retryDelayMs = await countRequest(userId);
  if (retryDelayMs !== null) {
    throw createRateLimitRefusal('That’s too many searches.', retryDelayMs);
  }
}

export async function searchPlaces(
  context: PlacesContext,
  { userId, input }: CallRequest<PlaceSearch>,
): Promise<{ places: Place[] }> {
  await enforceRateLimit(context, userId);
  return { places: context.getPlaceSearch()(input) };
}

export async function lookUpPlaceName(
  context: PlacesContext,
  { userId, input }: CallRequest<Coordinates>,
): Promise<{ name: string }> {
  await enforceRateLimit(context, userId);
  return { name: context.getReverseLookup()(input) };
}
