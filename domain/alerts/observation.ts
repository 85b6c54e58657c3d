import { sortBy } from 'es-toolkit';

import { formatCompassPoint, UNKNOWN_MEASUREMENT, type Measurement } from '../format/measurements';
import type { Coordinates } from '../geo/coordinates';
import { calculateDistanceM } from '../geo/geodesy';
import { HOUR_MS } from '../time';
import { METERS_PER_FOOT, METERS_PER_MILE, MPH_PER_MPS } from '../units';

/** Most stations report hourly, and a report can take another hour to reach the feed. */
export const MAX_OBSERVATION_AGE_MS = 3 * HOUR_MS;
export const MAX_STATION_DISTANCE_M = 25 * METERS_PER_MILE;

/** `weatherObservations/{stationId}`: a station's latest report. */
export interface WeatherObservation extends Coordinates {
  stationId: string;
  observedAt: number;
  /** The direction that the wind comes from, in degrees true. */
  windFromDeg: number | null;
  windSpeedMps: number | null;
  gustSpeedMps: number | null;
  waveHeightM: number | null;
  wavePeriodS: number | null;
  airTemperatureC: number | null;
  waterTemperatureC: number | null;
  geohashCells: string[];
}

/** Few stations measure everything, so each quantity has its own nearest observation. */
export type Conditions = Record<'wind' | 'waves' | 'water', WeatherObservation | null>;

export function isObservationRecent(observation: WeatherObservation, now: number): boolean {
  return now - observation.observedAt <= MAX_OBSERVATION_AGE_MS;
}

export function findNearestConditions(
  observations: WeatherObservation[],
  point: Coordinates,
  now: number,
): Conditions {
  const candidates = observations.filter(
    observation =>
      isObservationRecent(observation, now) &&
      calculateDistanceM(point, observation) <= MAX_STATION_DISTANCE_M,
  );
  const nearestFirst = sortBy(candidates, [observation => calculateDistanceM(point, observation)]);
  return {
    wind: nearestFirst.find(({ windSpeedMps }) => windSpeedMps !== null) ?? null,
    waves: nearestFirst.find(({ waveHeightM }) => waveHeightM !== null) ?? null,
    water: nearestFirst.find(({ waterTemperatureC }) => waterTemperatureC !== null) ?? null,
  };
}

/** Example: `14` and `mph W`. */
export function formatWind(speedMps: number | null, fromDeg: number | null = null): Measurement {
  if (speedMps === null) {
    return UNKNOWN_MEASUREMENT;
  }
  const unit = fromDeg === null || speedMps === 0 ? 'mph' : `mph ${formatCompassPoint(fromDeg)}`;
  return { value: String(Math.round(speedMps * MPH_PER_MPS)), unit };
}

export function formatWaveHeight(heightM: number | null): Measurement {
  return heightM === null
    ? UNKNOWN_MEASUREMENT
    : { value: (heightM / METERS_PER_FOOT).toFixed(1), unit: 'ft' };
}

export function formatWavePeriod(periodS: number | null): Measurement {
  return periodS === null ? UNKNOWN_MEASUREMENT : { value: String(Math.round(periodS)), unit: 's' };
}

export function formatTemperature(temperatureC: number | null): Measurement {
  return temperatureC === null
    ? UNKNOWN_MEASUREMENT
    : { value: String(Math.round(temperatureC * 1.8 + 32)), unit: '°F' };
}
