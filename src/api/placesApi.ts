import type { Coordinates } from '../../domain/geo/coordinates';
import {
  lookUpPlaceNameEndpoint,
  searchPlacesEndpoint,
  type Place,
  type PlaceSearch,
} from '../../domain/places/place';
import type { FirebaseServices } from './firebase';
import { callEndpoint } from './request';

export async function searchPlaces(
  firebase: FirebaseServices,
  search: PlaceSearch,
): Promise<Place[]> {
  return (await callEndpoint(firebase, searchPlacesEndpoint, search)).places;
}

/** Returns the most specific name at a position, or its formatted coordinates when it has none. */
export async function lookUpPlaceName(
  firebase: FirebaseServices,
  { lat, lon }: Coordinates,
): Promise<string> {
  return (await callEndpoint(firebase, lookUpPlaceNameEndpoint, { lat, lon })).name;
}
