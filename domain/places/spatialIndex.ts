import KDBush from 'kdbush';

/** Indexes the points `(lats[i], lons[i])` for geokdbush, whose results are those `i`. */
export function createSpatialIndex(lats: number[], lons: number[]): KDBush {
  const index = new KDBush(lats.length);
  lats.forEach((lat, pointIndex) => index.add(lons[pointIndex], lat));
  return index.finish();
}
