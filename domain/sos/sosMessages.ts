import { compact } from 'es-toolkit';

import { formatCoordinates } from '../format/coordinates';
import { formatAge } from '../format/time';
import type { PushPayload } from '../push/push';
import type { ProfileNames } from '../user/user';
import {
  getSosPosition,
  SOS_RETENTION_MS,
  type SosAck,
  type SosAlert,
  type SosKind,
  type SosPosition,
} from './sosAlert';

export const SOS_UNDELIVERED_MESSAGE = 'Not yet delivered — use VHF 16 / call emergency services.';

export const SOS_KIND_LABELS: Record<SosKind, string> = {
  public: 'Public SOS',
  private: 'Private SOS',
};

interface SosEndDescription {
  title: string;
  body: string;
}

/** Describes an ended `alert` to a recipient. Only a resolved alert says that the sender is safe. */
export function describeSosEnd({ state, supersededBy, displayName }: SosAlert): SosEndDescription {
  if (state === 'resolved') {
    return { title: `${displayName} is safe`, body: 'They ended their SOS. No help is needed.' };
  }
  if (supersededBy !== null) {
    return {
      title: `${displayName} sent a newer SOS`,
      body: 'This one no longer updates. They may still need help.',
    };
  }
  return {
    title: `SOS from ${displayName} expired`,
    body: 'It ran for 12 hours with no all-clear. They may still need help.',
  };
}

export function createSosPush(alert: SosAlert): PushPayload {
  const position = getSosPosition(alert);
  const positionText = position ? formatCoordinates(position) : 'Position not known yet';
  return {
    eventId: `sos-${alert.id}-active`,
    channel: 'sos',
    title: `SOS: ${alert.displayName} needs help`,
    body: compact([alert.note, alert.boatName, positionText]).join(' · '),
    target: { type: 'incomingSos', id: alert.id },
    expiresAt: alert.expiresAt,
    subjectUserId: alert.senderId,
  };
}

export function createSosEndEventId(alertId: string): string {
  return `sos-${alertId}-ended`;
}

export function createSosEndPush(alert: SosAlert): PushPayload {
  return {
    eventId: createSosEndEventId(alert.id),
    channel: 'alerts',
    ...describeSosEnd(alert),
    target: { type: 'incomingSos', id: alert.id },
    expiresAt: alert.updatedAt + SOS_RETENTION_MS,
    subjectUserId: alert.senderId,
  };
}

export function createSosAckPush(alert: SosAlert, ack: SosAck): PushPayload {
  return {
    eventId: `sos-${alert.id}-ack-${ack.userId}`,
    channel: 'alerts',
    title: `${ack.displayName ?? 'A boater'} acknowledged your SOS`,
    body: 'They have seen it. The coast guard has not been alerted.',
    target: { type: 'ownSos', id: alert.id },
    expiresAt: alert.expiresAt,
    subjectUserId: ack.userId,
  };
}

export function createOwnSosExpiryPush(alert: SosAlert): PushPayload {
  return {
    eventId: `sos-${alert.id}-expired`,
    channel: 'sos',
    title: 'Your SOS has expired',
    body: 'It ran for 12 hours. If you still need help, send a new one.',
    target: { type: 'ownSos', id: alert.id },
    expiresAt: alert.updatedAt + SOS_RETENTION_MS,
    subjectUserId: null,
  };
}

/** Returns the text message that the sender passes on through the share sheet. */
export function formatSosTextMessage(
  { displayName, boatName }: ProfileNames,
  note: string | null,
  position: SosPosition | null,
  now: number,
): string {
  const positionLines = position
    ? [
        `Position (${formatAge(position.recordedAt, now)}): ${formatCoordinates(position)}`,
        `https://www.google.com/maps/search/?api=1&query=${position.lat.toFixed(5)}%2C${position.lon.toFixed(5)}`,
      ]
    : ['My phone has no position.'];
  return compact([
    `SOS from ${displayName}${boatName ? ` aboard ${boatName}` : ''}. I need help.`,
    note,
    ...positionLines,
    'If you can’t reach me, call the coast guard.',
  ]).join('\n');
}
