import { uniqBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { calculateDistanceM, wrapLongitude } from '../geo/geodesy';
import type { Viewport } from '../geo/viewport';
import { listQueryCells, listStoredCells } from './alertCells';
import { decodePolygon, type Bounds, type EncodedPolygon } from './outline';
import { isAlertValid, sortAlerts, type SafetyAlert } from './safetyAlert';

export const MAX_HAZARD_MARKER_COUNT = 40;

export interface AlertArea {
  key: string;
  alert: SafetyAlert;
  polygon: EncodedPolygon;
}

export function getViewportCenter({ west, south, east, north }: Viewport): Coordinates {
  return { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
}

function intersectsViewport(bounds: Bounds, viewport: Viewport): boolean {
  const { minLat, maxLat, minLng, maxLng } = bounds;
  const centerOffsetDeg = wrapLongitude((minLng + maxLng) / 2 - getViewportCenter(viewport).lon);
  const maxOffsetDeg = (maxLng - minLng + viewport.east - viewport.west) / 2;
  return (
    maxLat >= viewport.south &&
    minLat <= viewport.north &&
    Math.abs(centerOffsetDeg) <= maxOffsetDeg
  );
}

export function isInViewport({ lat, lon }: Coordinates, viewport: Viewport): boolean {
  return intersectsViewport({ minLat: lat, maxLat: lat, minLng: lon, maxLng: lon }, viewport);
}

export function listViewportCells(viewport: Viewport): string[] {
  const center = getViewportCenter(viewport);
  const cornerDistancesM = [viewport.south, viewport.north].map(lat =>
    calculateDistanceM(center, { lat, lon: wrapLongitude(viewport.west) }),
  );
  return listQueryCells(center, Math.max(...cornerDistancesM));
}

/** Returns false when `viewport` extends beyond the cells that one query can cover. */
export function isViewportQueried(viewport: Viewport): boolean {
  const { west, south, east, north } = viewport;
  const queryCells = listViewportCells(viewport);
  const corners = [south, north].flatMap(lat =>
    [west, east].map(lon => ({ lat, lon: wrapLongitude(lon) })),
  );
  return corners.every(corner =>
    listStoredCells(corner, 1).some(cell => queryCells.includes(cell)),
  );
}

/** Returns the polygons to draw. A zone under several alerts appears once, as the most severe. */
export function listAlertAreas(
  alerts: SafetyAlert[],
  viewport: Viewport,
  now: number,
): AlertArea[] {
  const areas = sortAlerts(alerts.filter(alert => isAlertValid(alert, now))).flatMap(alert =>
    (alert.outline ?? []).map((polygon, index) => ({
      key: `${alert.id}:${index}`,
      alert,
      polygon,
    })),
  );
  return uniqBy(areas, ({ polygon }) => polygon.rings[0]).filter(({ polygon }) =>
    intersectsViewport(decodePolygon(polygon).bounds, viewport),
  );
}

function filterHazards(alerts: SafetyAlert[], viewport: Viewport, now: number): SafetyAlert[] {
  return alerts.filter(
    alert =>
      alert.source === 'hazard_report' && isAlertValid(alert, now) && isInViewport(alert, viewport),
  );
}

/** Returns the newest valid hazard reports in `viewport`. */
export function listVisibleHazards(
  alerts: SafetyAlert[],
  viewport: Viewport,
  now: number,
): SafetyAlert[] {
  return sortAlerts(filterHazards(alerts, viewport, now)).slice(0, MAX_HAZARD_MARKER_COUNT);
}

export function canDrawAllHazards(alerts: SafetyAlert[], viewport: Viewport, now: number): boolean {
  return filterHazards(alerts, viewport, now).length <= MAX_HAZARD_MARKER_COUNT;
}
