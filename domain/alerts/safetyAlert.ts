import { orderBy, uniqBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { calculateDistanceM } from '../geo/geodesy';
import { isWithinOutline, listOutlineVertices, type EncodedPolygon } from './outline';

export const METERS_PER_KILOMETER = 1000;

export type AlertSeverity = 'info' | 'warning' | 'severe';
export type AlertSource = 'weather' | 'hazard_report';

/** `safetyAlerts/{id}`. Every signed-in user can read it, so it never identifies a reporter. */
export interface SafetyAlert extends Coordinates {
  id: string;
  /** Shared by an alert and its updates, which notify a user once between them. */
  eventKey: string;
  source: AlertSource;
  severity: AlertSeverity;
  title: string;
  /** The gist of `description`, for a card or notification. Empty for a hazard without a note. */
  summary: string;
  description: string;
  instruction: string | null;
  areaName: string | null;
  /** The forecast office. */
  issuer: string | null;
  /** Covers the whole of `outline`, when there is one. */
  radiusKm: number;
  outline: EncodedPolygon[] | null;
  geohashCells: string[];
  issuedAt: number;
  startsAt: number;
  validUntil: number;
}

const SEVERITY_RANKS: Record<AlertSeverity, number> = { info: 0, warning: 1, severe: 2 };

/** An alert with an outline applies within it, and one without, within its radius. */
export function isInAlertArea(alert: SafetyAlert, point: Coordinates): boolean {
  const isInRadius = calculateDistanceM(alert, point) <= alert.radiusKm * METERS_PER_KILOMETER;
  return isInRadius && (alert.outline === null || isWithinOutline(alert.outline, point));
}

export function isAlertValid(alert: Pick<SafetyAlert, 'validUntil'>, now: number): boolean {
  return now < alert.validUntil;
}

/** Sorts the most severe first, then weather before hazard reports, then the newest first. */
export function sortAlerts(alerts: SafetyAlert[]): SafetyAlert[] {
  return orderBy(
    alerts,
    [alert => SEVERITY_RANKS[alert.severity], alert => alert.source === 'weather', 'issuedAt'],
    ['desc', 'desc', 'desc'],
  );
}

/** Given the alerts of one position, returns the newest valid alert of each event, sorted. */
export function listCurrentAlerts(alerts: SafetyAlert[], now: number): SafetyAlert[] {
  const validAlerts = alerts.filter(alert => isAlertValid(alert, now));
  return uniqBy(sortAlerts(validAlerts), alert => alert.eventKey);
}

/** Returns the points that a map of `alert` frames, with the user's when the alert applies there. */
export function listAlertPoints(
  alert: SafetyAlert,
  ownCoordinates: Coordinates | null,
): Coordinates[] {
  const points = alert.outline
    ? listOutlineVertices(alert.outline)
    : [{ lat: alert.lat, lon: alert.lon }];
  return ownCoordinates && isInAlertArea(alert, ownCoordinates)
    ? [...points, ownCoordinates]
    : points;
}
