import { z } from 'zod';

import type { ChartPlace } from '../charts/chartFeatures';
import type { Endpoint } from '../endpoint';
import { coordinatesSchema } from '../geo/coordinates';

export const PLACE_NAME_MAX_LENGTH = 100;
export const PLACE_QUERY_MIN_LENGTH = 2;

export const namedPointSchema = coordinatesSchema.extend({
  name: z.string().trim().min(1).max(PLACE_NAME_MAX_LENGTH),
});
export type NamedPoint = z.infer<typeof namedPointSchema>;

export interface Place extends ChartPlace {
  /** Examples: `Maine, United States`, `Near Tiburon, California`. */
  region: string;
}

export const searchPlacesEndpoint = {
  name: 'searchPlaces',
  inputSchema: z.object({
    query: z
      .string()
      .trim()
      .min(PLACE_QUERY_MIN_LENGTH, `Type at least ${PLACE_QUERY_MIN_LENGTH} characters.`)
      .max(PLACE_NAME_MAX_LENGTH, `Use ${PLACE_NAME_MAX_LENGTH} characters or fewer.`),
    near: coordinatesSchema.nullable(),
  }),
  outputSchema: z.object({ places: z.array(z.custom<Place>()) }),
} satisfies Endpoint;
export type PlaceSearch = z.infer<typeof searchPlacesEndpoint.inputSchema>;

export const lookUpPlaceNameEndpoint = {
  name: 'lookUpPlaceName',
  inputSchema: coordinatesSchema,
  outputSchema: z.object({ name: z.string() }),
} satisfies Endpoint;
