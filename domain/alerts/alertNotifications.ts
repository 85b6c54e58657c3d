import { compact } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import type { NotificationContent } from '../push/push';
import { DAY_MS } from '../time';
import { formatAlertSubtitle } from './alertText';
import { listCurrentAlerts, type SafetyAlert } from './safetyAlert';

/** An event can be extended while the phone is offline or outside its area. */
const RETENTION_AFTER_END_MS = 7 * DAY_MS;

/** The last known `validUntil` of each event that needs no further notification, by `eventKey`. */
export type NotifiedEvents = Record<string, number>;

/** Given the alerts of the user's position, returns those that warrant one notification each. */
export function listNotifiableAlerts(alerts: SafetyAlert[], now: number): SafetyAlert[] {
  return listCurrentAlerts(alerts, now).filter(({ severity }) => severity !== 'info');
}

/** Adds the events of `alerts`, and removes those that ended long ago. */
export function recordNotifiedEvents(
  events: NotifiedEvents,
  alerts: SafetyAlert[],
  now: number,
): NotifiedEvents {
  const retainedEntries = Object.entries(events).filter(
    ([_eventKey, validUntil]) => now < validUntil + RETENTION_AFTER_END_MS,
  );
  const addedEntries = alerts.map(({ eventKey, validUntil }) => [eventKey, validUntil]);
  return Object.fromEntries([...retainedEntries, ...addedEntries]);
}

export function createAlertNotification(
  alert: SafetyAlert,
  ownCoordinates: Coordinates | null,
  now: number,
): NotificationContent {
  return {
    channel: 'alerts',
    title: alert.title,
    body: compact([formatAlertSubtitle(alert, ownCoordinates, now), alert.summary]).join('. '),
    // An update replaces the alert under a new id, possibly before the user presses this.
    target: { type: 'safetyAlert', id: alert.eventKey },
  };
}
