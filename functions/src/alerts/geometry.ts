import { getCenter } from 'geolib';
import { z } from 'zod';

import { listStoredCells } from '../../../domain/alerts/alertCells';
import {
  encodePolygon,
  listOutlineVertices,
  OUTLINE_MARGIN_M,
  simplifyRing,
  type EncodedPolygon,
} from '../../../domain/alerts/outline';
import { METERS_PER_KILOMETER, type SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { calculateDistanceM } from '../../../domain/geo/geodesy';

/** About 55 m, well inside `OUTLINE_MARGIN_M`. */
const SIMPLIFICATION_TOLERANCE_DEG = 0.0005;

const vertexSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
  .transform(([lon, lat]) => ({ lat, lon }));

const polygonSchema = z
  .array(z.array(vertexSchema).min(4))
  .min(1)
  .transform(rings =>
    encodePolygon(rings.map(ring => simplifyRing(ring, SIMPLIFICATION_TOLERANCE_DEG))),
  );

const polygonListSchema = z.union([
  z
    .object({ type: z.literal('Polygon'), coordinates: polygonSchema })
    .transform(({ coordinates }) => [coordinates]),
  z
    .object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) })
    .transform(({ coordinates }) => coordinates),
]);

/** Parses a GeoJSON geometry into an outline. */
export const outlineSchema = z.union([
  polygonListSchema,
  z
    .object({
      type: z.literal('GeometryCollection'),
      geometries: z.array(polygonListSchema).min(1),
    })
    .transform(({ geometries }) => geometries.flat()),
]);

type AlertGeometry = Pick<SafetyAlert, 'lat' | 'lon' | 'radiusKm' | 'outline' | 'geohashCells'>;

/** Returns `outline` with a circle and cells that cover it and its margin. */
export function createAlertGeometry(outline: EncodedPolygon[]): AlertGeometry {
  const vertices = listOutlineVertices(outline);
  // A mean on the sphere also holds for a zone that crosses the antimeridian.
  const mean = getCenter(vertices);
  if (!mean) {
    throw new Error('outline must have at least one polygon');
  }
  const center = { lat: mean.latitude, lon: mean.longitude };
  const radiusM =
    OUTLINE_MARGIN_M +
    vertices.reduce((maxM, vertex) => Math.max(maxM, calculateDistanceM(center, vertex)), 0);
  return {
    ...center,
    radiusKm: radiusM / METERS_PER_KILOMETER,
    outline,
    geohashCells: listStoredCells(center, radiusM),
  };
}
