import { z } from 'zod';

import { emptySchema, type Endpoint } from '../endpoint';

export const BOAT_PHOTO_MAX_SIDE_PX = 960;
/** 3 MB of image data in base64, which holds a lossless image at the maximum side. */
export const BOAT_PHOTO_MAX_BASE64_LENGTH = 4_000_000;

export const setBoatPhotoEndpoint = {
  name: 'setBoatPhoto',
  inputSchema: z.object({
    imageBase64: z.string().max(BOAT_PHOTO_MAX_BASE64_LENGTH, 'Choose a photo under 3 MB.'),
  }),
  outputSchema: emptySchema,
} satisfies Endpoint;

export const removeBoatPhotoEndpoint = {
  name: 'removeBoatPhoto',
  inputSchema: emptySchema,
  outputSchema: emptySchema,
} satisfies Endpoint;
