/** Web Mercator. Both world coordinates run from 0 to 1, from the north-west corner. */

const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectLongitude(longitude: number): number {
  return (longitude + 180) / 360;
}

export function projectLatitude(latitude: number): number {
  const radians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude)) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

export function unprojectLongitude(worldX: number): number {
  return worldX * 360 - 180;
}

export function unprojectLatitude(worldY: number): number {
  return Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}
