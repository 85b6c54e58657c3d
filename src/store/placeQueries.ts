import type { Coordinates } from '../../domain/geo/coordinates';
import type { Place, PlaceSearch } from '../../domain/places/place';
import { lookUpPlaceName, searchPlaces } from '../api/placesApi';
import { queryApi } from './queryApi';

export const { useSearchPlacesQuery, useLookUpPlaceNameQuery } = queryApi.injectEndpoints({
  endpoints: builder => ({
    searchPlaces: builder.query<Place[], PlaceSearch>({
      query: search => services => searchPlaces(services.firebase, search),
    }),
    lookUpPlaceName: builder.query<string, Coordinates>({
      query: coordinates => services => lookUpPlaceName(services.firebase, coordinates),
    }),
  }),
});
