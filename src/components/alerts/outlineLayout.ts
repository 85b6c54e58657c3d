import { weakMapMemoize } from '@reduxjs/toolkit';
import { orderBy, sumBy } from 'es-toolkit';

import { isViewportQueried, type AlertArea } from '../../../domain/alerts/mapOverlay';
import { decodePolygon, generalizePolygon, type Ring } from '../../../domain/alerts/outline';
import type { AlertSeverity } from '../../../domain/alerts/safetyAlert';
import { calculateMetersPerPoint, type Viewport } from '../../../domain/geo/viewport';
import { METERS_PER_NAUTICAL_MILE } from '../../../domain/units';
import { ALERT_OUTLINE_BUDGET, limitLines } from '../chart/overlayBudgets';
import { roundMetersPerPoint } from '../map/MetersPerPointContext';

export const METERS_PER_DEGREE = 60 * METERS_PER_NAUTICAL_MILE;

/** About 1 km, which is the accuracy of a warning's published vertices. */
const MAX_TOLERANCE_DEG = 0.01;
const SEVERITY_PRIORITIES: Record<AlertSeverity, number> = { info: 0, warning: 1, severe: 2 };

interface OutlineRing {
  key: string;
  severity: AlertSeverity;
  isExterior: boolean;
  coordinates: Ring;
}

interface OutlineLayout {
  rings: OutlineRing[];
  /** A halo is a second line, so rings have one only when twice their cost fits in the budget. */
  hasHalos: boolean;
  /** False when the budget omits the exterior ring of an area. */
  isComplete: boolean;
}

/** Keeps the identity of a ring while the map pans, so that its lines do not re-render. */
const generalizeCachedPolygon = weakMapMemoize(generalizePolygon);

function calculateExtentDeg({ polygon }: AlertArea): number {
  const { minLat, maxLat, minLng, maxLng } = decodePolygon(polygon).bounds;
  return maxLat - minLat + maxLng - minLng;
}

function countVertices(rings: OutlineRing[]): number {
  return sumBy(rings, ({ coordinates }) => coordinates.length);
}

/** Returns the exterior rings of `areas`, then as many holes as the shape budget allows. */
function listRings(areas: AlertArea[], toleranceDeg: number): OutlineRing[] {
  const ringsByArea = areas.map(({ key, alert, polygon }) =>
    generalizeCachedPolygon(polygon, toleranceDeg).map((coordinates, index) => ({
      key: `${key}:${index}`,
      severity: alert.severity,
      isExterior: index === 0,
      coordinates,
    })),
  );
  const exteriors = ringsByArea.map(rings => rings[0]);
  const holes = ringsByArea.flatMap(rings => rings.slice(1));
  return [...exteriors, ...holes].slice(0, ALERT_OUTLINE_BUDGET.shapeCount);
}

/** Fits `areas` in `ALERT_OUTLINE_BUDGET`. The least severe, then the smallest, are omitted first. */
export function layOutOutlines(areas: AlertArea[], minToleranceDeg: number): OutlineLayout {
  const { shapeCount, vertexCount } = ALERT_OUTLINE_BUDGET;
  const sortedAreas = orderBy(
    areas,
    [({ alert }) => SEVERITY_PRIORITIES[alert.severity], calculateExtentDeg],
    ['desc', 'desc'],
  ).slice(0, shapeCount);
  let toleranceDeg = minToleranceDeg;
  let rings = listRings(sortedAreas, toleranceDeg);
  while (countVertices(rings) > vertexCount && toleranceDeg < MAX_TOLERANCE_DEG) {
    toleranceDeg *= 2;
    rings = listRings(sortedAreas, toleranceDeg);
  }
  const drawnRings = limitLines(rings, ALERT_OUTLINE_BUDGET);
  return {
    rings: drawnRings,
    isComplete: drawnRings.filter(({ isExterior }) => isExterior).length === areas.length,
    hasHalos: 2 * rings.length <= shapeCount && 2 * countVertices(rings) <= vertexCount,
  };
}

/** Returns false when `viewport` is too wide to query, or its `areas` exceed the budget. */
export function canDrawAllAlerts(areas: AlertArea[], viewport: Viewport): boolean {
  const toleranceDeg = roundMetersPerPoint(calculateMetersPerPoint(viewport)) / METERS_PER_DEGREE;
  return isViewportQueried(viewport) && layOutOutlines(areas, toleranceDeg).isComplete;
}
