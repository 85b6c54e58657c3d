import { z } from 'zod';

import type { Coordinates } from '../geo/coordinates';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const SOS_NOTE_MAX_LENGTH = 140;
export const SOS_HOLD_DURATION_MS = 3 * SECOND_MS;
export const SOS_UPDATE_INTERVAL_MS = 15 * SECOND_MS;
export const SOS_LIFETIME_MS = 12 * HOUR_MS;
/** Recipients can read an alert for this long after it has ended. */
export const SOS_RETENTION_MS = 24 * HOUR_MS;
const STALE_POSITION_AGE_MS = 2 * MINUTE_MS;

export const sosKindSchema = z.enum(['public', 'private']);
export type SosKind = z.infer<typeof sosKindSchema>;

export const sosAlertSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  displayName: z.string(),
  boatName: z.string().nullable(),
  boatPhotoUrl: z.string().nullable(),
  kind: sosKindSchema,
  /** Whether the trusted contacts receive it. Always true for a private SOS. */
  includesContacts: z.boolean(),
  note: z.string().nullable(),
  /** The four position fields are null until the sender's phone has a fix. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  recordedAt: z.number().nullable(),
  /** `resolved` means that the sender reported being safe. Every other end is `expired`. */
  state: z.enum(['active', 'resolved', 'expired']),
  /** The sender's newer alert, when that ended this one. */
  supersededBy: z.string().nullable(),
  revision: z.number(),
  /** Results of the latest fan-out. Null means that the audience has not been searched. */
  inRangeCount: z.number().nullable(),
  contactCount: z.number().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
  expiresAt: z.number(),
  resolvedAt: z.number().nullable(),
  /** True from the end of the alert until a job has confirmed that all recipients were told. */
  isEndNoticePending: z.boolean(),
  /** When a job removes the recipients' access. Null while active, and after that job. */
  purgeAt: z.number().nullable(),
});

/** `sosAlerts/{id}`. Its times come from the server's clock. */
export type SosAlert = z.infer<typeof sosAlertSchema>;

/** `users/{recipientId}/incomingSosAlerts/{alertId}`: lets the recipient read the alert. */
export interface IncomingSosEntry {
  alertId: string;
  recipientId: string;
  isTrustedContact: boolean;
  /** False until the push for this recipient is sent or stored for a retry. */
  isNotified: boolean;
  ackAt: number | null;
}

/** `sosAlerts/{alertId}/acks/{userId}`. Null fields are unknown or withheld from the sender. */
export interface SosAck {
  alertId: string;
  userId: string;
  displayName: string | null;
  distanceM: number | null;
  ackAt: number;
}

export interface SosPosition extends Coordinates {
  accuracyM: number;
  recordedAt: number;
}

export function getSosPosition({ lat, lon, accuracyM, recordedAt }: SosAlert): SosPosition | null {
  if (lat === null || lon === null || accuracyM === null || recordedAt === null) {
    return null;
  }
  return { lat, lon, accuracyM, recordedAt };
}

export function isSosPositionStale({ recordedAt }: SosPosition, now: number): boolean {
  return now - recordedAt > STALE_POSITION_AGE_MS;
}
