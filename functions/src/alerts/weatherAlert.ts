import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { createAlertGeometry } from './geometry';
import type { ActiveMessage } from './nwsMessage';
import type { ZoneOutlines } from './resolveZones';

export interface WeatherAlert extends SafetyAlert {
  /** The zones that `outline` lacks. Each poll tries to resolve them. */
  missingZoneCount: number;
}

/** Returns null when `message` has no polygon and `zones` has none of its zones. */
export function createWeatherAlert(
  message: ActiveMessage,
  zones: ZoneOutlines,
  replacedEventKey?: string,
): WeatherAlert | null {
  const { alertId, zoneUrls } = message;
  const outline = message.outline ?? zoneUrls.flatMap(zoneUrl => zones.get(zoneUrl) ?? []);
  if (outline.length === 0) {
    return null;
  }
  return {
    ...message.content,
    ...createAlertGeometry(outline),
    id: alertId,
    eventKey: message.vtecEventKey ?? replacedEventKey ?? alertId,
    source: 'weather',
    missingZoneCount: zoneUrls.filter(zoneUrl => !zones.has(zoneUrl)).length,
  };
}
