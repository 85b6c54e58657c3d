import { decode, encode } from '@mapbox/polyline';

import type { Coordinates } from '../geo/coordinates';
import { wrapLongitude } from '../geo/geodesy';

const MAX_THUMBNAIL_POINT_COUNT = 48;

export function encodeThumbnailPath(points: Coordinates[]): string {
  const stride = Math.ceil(points.length / MAX_THUMBNAIL_POINT_COUNT);
  const samples = points.filter((_, index) => index % stride === 0 || index === points.length - 1);
  return encode(samples.map(({ lat, lon }) => [lat, lon]));
}

/** Returns the path as `[x, y]` pairs, north up and centred in a square with sides of `size`. */
export function projectThumbnailPath(thumbnailPath: string, size: number): [number, number][] {
  const points = decode(thumbnailPath);
  if (points.length === 0) {
    return [];
  }
  const [originLat, originLon] = points[0];
  const longitudeScale = Math.cos((originLat * Math.PI) / 180);
  const xValues = points.map(([, lon]) => wrapLongitude(lon - originLon) * longitudeScale);
  const yValues = points.map(([lat]) => originLat - lat);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const extent = Math.max(maxX - minX, maxY - minY);
  const scale = extent === 0 ? 0 : size / extent;
  return xValues.map((x, index) => [
    size / 2 + (x - (minX + maxX) / 2) * scale,
    size / 2 + (yValues[index] - (minY + maxY) / 2) * scale,
  ]);
}
