import type { Coordinates } from '../../../domain/geo/coordinates';
import { encodeGeohash } from '../../../domain/geo/geohash';
import { lookUpPlaceName } from '../../api/placesApi';
import { queryApi } from '../queryApi';

/** A moving boat looks its area up once in each cell of about 1 km. */
const CACHE_CELL_PRECISION = 6;

export const { useAreaNameQuery } = queryApi.injectEndpoints({
  endpoints: build => ({
    areaName: build.query<string, Coordinates>({
      query: coordinates => services => lookUpPlaceName(services.firebase, coordinates),
      serializeQueryArgs: ({ queryArgs }) => ({
        cell: encodeGeohash(queryArgs, CACHE_CELL_PRECISION),
      }),
    }),
  }),
});
