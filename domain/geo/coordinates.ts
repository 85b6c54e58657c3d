import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** WGS 84 decimal degrees. */
export type Coordinates = z.infer<typeof coordinatesSchema>;
