import type { Coordinates } from '../geo/coordinates';

const HUNDREDTHS_OF_MINUTE_PER_DEGREE = 6000;

function formatDegreesAndMinutes(angleDeg: number, hemisphere: string): string {
  // Rounding before the split carries 59.999 minutes into the next degree.
  const hundredths = Math.round(Math.abs(angleDeg) * HUNDREDTHS_OF_MINUTE_PER_DEGREE);
  const degrees = Math.floor(hundredths / HUNDREDTHS_OF_MINUTE_PER_DEGREE);
  const minutes = (hundredths % HUNDREDTHS_OF_MINUTE_PER_DEGREE) / 100;
  return `${degrees}° ${minutes.toFixed(2).padStart(5, '0')}' ${hemisphere}`;
}

/** Example: `37° 49.62' N`. */
export function formatLatitude(lat: number): string {
  return formatDegreesAndMinutes(lat, lat < 0 ? 'S' : 'N');
}

/** Example: `122° 25.95' W`. */
export function formatLongitude(lon: number): string {
  return formatDegreesAndMinutes(lon, lon < 0 ? 'W' : 'E');
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatLatitude(lat)}, ${formatLongitude(lon)}`;
}
