import { createHash } from 'node:crypto';

import { z } from 'zod';

import type { EncodedPolygon } from '../../../domain/alerts/outline';
import { isAlertValid, type SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { classifyWeatherEvent } from '../../../domain/alerts/weatherEvents';
import { outlineSchema } from './geometry';
import { formatNwsText, summarizeDescription } from './nwsText';

type AlertContent = Pick<
  SafetyAlert,
  | 'severity'
  | 'title'
  | 'summary'
  | 'description'
  | 'instruction'
  | 'areaName'
  | 'issuer'
  | 'issuedAt'
  | 'startsAt'
  | 'validUntil'
>;

/** One feature of the alert feed. A message never changes: an update has a new id. */
export interface NwsMessage {
  alertId: string;
  /** The earlier messages that this one updates or cancels. */
  replacedAlertIds: string[];
  /** Office, phenomenon, significance and number of the VTEC event. A statement has none. */
  vtecEventKey: string | null;
  /** Null when `zoneUrls` locate the message. */
  outline: EncodedPolygon[] | null;
  zoneUrls: string[];
  /** Null for a test, a cancellation, and an event that concerns only land. */
  content: AlertContent | null;
}

export interface ActiveMessage extends NwsMessage {
  content: AlertContent;
}

/** Captures the action and the event of a code such as `/O.EXT.KMTR.SC.Y.0042.{times}/`. */
const VTEC_PATTERN = /^\/\w\.(\w{3})\.(\w{4}\.\w{2}\.\w\.\d{4})\./;
/** Cancelled and upgraded. The feed also gives such messages the `messageType` `Alert`. */
const ENDING_VTEC_ACTIONS = ['CAN', 'UPG'];

const timeSchema = z.iso.datetime({ offset: true }).transform(text => Date.parse(text));

const propertiesSchema = z.object({
  id: z.string(),
  status: z.string(),
  messageType: z.string(),
  event: z.string(),
  sent: timeSchema,
  onset: timeSchema.nullish(),
  expires: timeSchema,
  ends: timeSchema.nullish(),
  areaDesc: z.string().nullish(),
  senderName: z.string().nullish(),
  description: z.string().nullish(),
  instruction: z.string().nullish(),
  affectedZones: z.array(z.url()).default([]),
  references: z.array(z.object({ identifier: z.string() })).default([]),
  parameters: z
    .object({ VTEC: z.array(z.string()).optional(), NWSheadline: z.array(z.string()).optional() })
    .optional(),
});
type Properties = z.infer<typeof propertiesSchema>;

const featureSchema = z.object({
  geometry: outlineSchema.nullable(),
  properties: propertiesSchema,
});

function createAlertId(messageId: string): string {
  return `weather-${createHash('sha256').update(messageId).digest('hex').slice(0, 32)}`;
}

function createContent(properties: Properties): AlertContent | null {
  const severity = classifyWeatherEvent(properties.event);
  if (severity === null) {
    return null;
  }
  const description = formatNwsText(properties.description ?? '');
  return {
    severity,
    title: properties.event,
    summary: summarizeDescription(description, properties.parameters?.NWSheadline?.[0]),
    description,
    instruction: properties.instruction ? formatNwsText(properties.instruction) : null,
    areaName: properties.areaDesc ? formatNwsText(properties.areaDesc) : null,
    issuer: properties.senderName ?? null,
    issuedAt: properties.sent,
    startsAt: properties.onset ?? properties.sent,
    // `expires` is the expiry of the message, and `ends` the end of the hazard.
    validUntil: properties.ends ?? properties.expires,
  };
}

function createMessage({ geometry, properties }: z.infer<typeof featureSchema>): NwsMessage {
  // A message that upgrades an event lists the ended event first and the new one last.
  const [, vtecAction, vtecEventKey] =
    VTEC_PATTERN.exec(properties.parameters?.VTEC?.at(-1) ?? '') ?? [];
  const isActual = properties.status === 'Actual';
  const isEnding = properties.messageType === 'Cancel' || ENDING_VTEC_ACTIONS.includes(vtecAction);
  const references = isActual ? properties.references : [];
  return {
    alertId: createAlertId(properties.id),
    replacedAlertIds: references.map(({ identifier }) => createAlertId(identifier)),
    vtecEventKey: vtecEventKey ?? null,
    outline: geometry,
    zoneUrls: geometry ? [] : properties.affectedZones,
    content: isActual && !isEnding ? createContent(properties) : null,
  };
}

export const nwsMessageSchema = featureSchema.transform(createMessage);

/** Returns the valid alerts among `messages` that no other message replaces. */
export function listActiveMessages(messages: NwsMessage[], now: number): ActiveMessage[] {
  const replacedAlertIds = new Set(messages.flatMap(message => message.replacedAlertIds));
  return messages.filter(
    (message): message is ActiveMessage =>
      message.content !== null &&
      isAlertValid(message.content, now) &&
      !replacedAlertIds.has(message.alertId),
  );
}
