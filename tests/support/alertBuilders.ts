import {
  createAlertFeature,
  createPolygon,
  type AlertFeatureFields,
} from '../../dev/feeds/feedFormats';
import { listStoredCells } from '../../domain/alerts/alertCells';
import type { Hazard } from '../../domain/alerts/hazardReport';
import type { WeatherObservation } from '../../domain/alerts/observation';
import type { SafetyAlert } from '../../domain/alerts/safetyAlert';
import type { Coordinates } from '../../domain/geo/coordinates';
import { HOUR_MS } from '../../domain/time';
import { createAlertGeometry, outlineSchema } from '../../functions/src/alerts/geometry';
import { NOW } from './builders';

export const BAY: Coordinates = { lat: 37.83, lon: -122.43 };
export const BAY_VIEWPORT = { west: -122.47, east: -122.39, south: 37.77, north: 37.89, zoom: 13 };

/** Returns a GeoJSON square around `center`. */
export function buildSquare({ lat, lon }: Coordinates = BAY, halfSideDeg = 0.1) {
  return createPolygon([
    [lat - halfSideDeg, lon - halfSideDeg],
    [lat - halfSideDeg, lon + halfSideDeg],
    [lat + halfSideDeg, lon + halfSideDeg],
    [lat + halfSideDeg, lon - halfSideDeg],
  ]);
}

export function buildAlertFeature(overrides: Partial<AlertFeatureFields> = {}) {
  return createAlertFeature({
    id: 'first',
    event: 'Small Craft Advisory',
    description: '* WHAT...West winds 25 kt.',
    sentAt: NOW,
    endsAt: NOW + HOUR_MS,
    geometry: overrides.zonePaths ? null : buildSquare(),
    ...overrides,
  });
}

export function buildWeatherAlert({
  id = 'weather-1',
  geometry = buildSquare(),
  ...overrides
}: Partial<SafetyAlert> & { geometry?: object } = {}): SafetyAlert {
  return {
    ...createAlertGeometry(outlineSchema.parse(geometry)),
    id,
    eventKey: id,
    source: 'weather',
    severity: 'warning',
    title: 'Small Craft Advisory',
    summary: 'West winds 25 kt.',
    description: 'What: West winds 25 kt.',
    instruction: null,
    areaName: null,
    issuer: null,
    issuedAt: NOW,
    startsAt: NOW,
    validUntil: NOW + HOUR_MS,
    ...overrides,
  };
}

export function buildHazard(overrides: Partial<Hazard> = {}): Hazard {
  return { type: 'debris', note: 'Large log', coordinates: BAY, reportedAt: NOW, ...overrides };
}

export function buildObservation(overrides: Partial<WeatherObservation> = {}): WeatherObservation {
  return {
    ...BAY,
    stationId: 'TEST1',
    observedAt: NOW,
    windFromDeg: 270,
    windSpeedMps: 6.3,
    gustSpeedMps: null,
    waveHeightM: null,
    wavePeriodS: null,
    airTemperatureC: null,
    waterTemperatureC: null,
    geohashCells: listStoredCells({ ...BAY, ...overrides }, 1),
    ...overrides,
  };
}
