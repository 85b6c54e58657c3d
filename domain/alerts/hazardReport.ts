import { z } from 'zod';

import { emptySchema, idSchema, type Endpoint } from '../endpoint';
import { coordinatesSchema } from '../geo/coordinates';
import { roundCoordinates } from '../geo/roundCoordinates';
import { NEARBY_RADIUS_M } from '../position/position';
import { DAY_MS, timestampSchema } from '../time';
import { listStoredCells } from './alertCells';
import { METERS_PER_KILOMETER, type SafetyAlert } from './safetyAlert';

export const HAZARD_LIFETIME_MS = DAY_MS;
export const HAZARD_NOTE_MAX_LENGTH = 140;
/** Keeps client-generated ids apart from those of weather alerts. */
export const HAZARD_ID_PREFIX = 'hazard-';

/** About 11 m. Exact coordinates would be equal to those of the reporter's live position. */
const PUBLISHED_DECIMAL_PLACES = 4;

export const hazardTypeSchema = z.enum(
  ['debris', 'obstruction', 'shoaling', 'aid', 'fishingGear', 'boatAdrift', 'wildlife', 'other'],
  'Choose what you saw.',
);

export const HAZARD_TITLES: Record<z.infer<typeof hazardTypeSchema>, string> = {
  debris: 'Floating debris',
  obstruction: 'Submerged object',
  shoaling: 'Shallow water',
  aid: 'Buoy or light fault',
  fishingGear: 'Nets or lines',
  boatAdrift: 'Boat adrift',
  wildlife: 'Whales or wildlife',
  other: 'Other hazard',
};

export const hazardFormSchema = z
  .object({
    type: hazardTypeSchema,
    note: z
      .string()
      .trim()
      .max(HAZARD_NOTE_MAX_LENGTH, `Use ${HAZARD_NOTE_MAX_LENGTH} characters or fewer.`),
    coordinates: z.object(coordinatesSchema.shape, 'Pick the position on the map.'),
  })
  .refine(({ type, note }) => type !== 'other' || note !== '', {
    path: ['note'],
    message: 'Say what the hazard is.',
  });
export type HazardForm = z.infer<typeof hazardFormSchema>;

const hazardSchema = hazardFormSchema.safeExtend({ reportedAt: timestampSchema });
export type Hazard = z.infer<typeof hazardSchema>;

/**
 * Publishes a hazard, or withdraws it when `hazard` is null. With one endpoint for both, a
 * withdrawal replaces a report that is still queued on the phone.
 */
export const syncHazardReportEndpoint = {
  name: 'syncHazardReport',
  inputSchema: z.object({
    alertId: idSchema.startsWith(HAZARD_ID_PREFIX),
    hazard: hazardSchema.nullable(),
  }),
  outputSchema: emptySchema,
} satisfies Endpoint;
export type SyncHazardReportInput = z.infer<typeof syncHazardReportEndpoint.inputSchema>;

/** `hazardReports/{alertId}`: the private link from an alert to its reporter. */
export interface HazardReport {
  alertId: string;
  reporterId: string;
  validUntil: number;
}

export function createHazardAlert(alertId: string, hazard: Hazard): SafetyAlert {
  const center = roundCoordinates(hazard.coordinates, PUBLISHED_DECIMAL_PLACES);
  return {
    ...center,
    id: alertId,
    eventKey: alertId,
    source: 'hazard_report',
    severity: 'warning',
    title: HAZARD_TITLES[hazard.type],
    summary: hazard.note,
    description: hazard.note,
    instruction: null,
    areaName: null,
    issuer: null,
    radiusKm: NEARBY_RADIUS_M / METERS_PER_KILOMETER,
    outline: null,
    geohashCells: listStoredCells(center, NEARBY_RADIUS_M),
    issuedAt: hazard.reportedAt,
    startsAt: hazard.reportedAt,
    validUntil: hazard.reportedAt + HAZARD_LIFETIME_MS,
  };
}

/** Returns `alerts` as they will be once the server has applied `inputs`. */
export function applyHazardInputs(
  alerts: SafetyAlert[],
  inputs: SyncHazardReportInput[],
): SafetyAlert[] {
  return [
    ...alerts.filter(alert => !inputs.some(({ alertId }) => alertId === alert.id)),
    ...inputs.flatMap(({ alertId, hazard }) => (hazard ? createHazardAlert(alertId, hazard) : [])),
  ];
}
