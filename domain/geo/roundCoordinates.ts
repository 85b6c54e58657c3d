import { round } from 'es-toolkit';

import type { Coordinates } from './coordinates';

export function roundCoordinates({ lat, lon }: Coordinates, decimalPlaces: number): Coordinates {
  return { lat: round(lat, decimalPlaces), lon: round(lon, decimalPlaces) };
}
