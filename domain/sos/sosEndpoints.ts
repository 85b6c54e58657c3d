import { z } from 'zod';

import { emptySchema, idSchema, type Endpoint } from '../endpoint';
import { coordinatesSchema } from '../geo/coordinates';
import { SOS_NOTE_MAX_LENGTH, sosAlertSchema, sosKindSchema } from './sosAlert';

export const MAX_REPLACED_ALERT_IDS = 10;

/** The fix carries an age in place of a time, so that the phone's clock need not be right. */
const sosFixSchema = coordinatesSchema.extend({
  accuracyM: z.number().nonnegative(),
  ageMs: z.number().nonnegative(),
});

const sosRequestSchema = z.object({
  alertId: idSchema,
  /** Increases with each change, so that the server can ignore a request that arrives late. */
  revision: z.number().int().positive(),
  state: z.enum(['active', 'resolved']),
  kind: sosKindSchema,
  includesContacts: z.boolean(),
  note: z
    .string()
    .max(SOS_NOTE_MAX_LENGTH, `Use ${SOS_NOTE_MAX_LENGTH} characters or fewer.`)
    .nullable(),
  /** An invalid fix is discarded, because it must not block the SOS. */
  fix: sosFixSchema.nullable().catch(null),
  /** The phone's earlier alerts whose "I'm safe" the server had not confirmed. */
  replacedAlertIds: z.array(idSchema).max(MAX_REPLACED_ALERT_IDS),
});

/** The complete state of an SOS on the sender's phone. */
export type SosRequest = z.infer<typeof sosRequestSchema>;

export function isRequestingContacts({ kind, includesContacts }: SosRequest): boolean {
  return kind === 'private' || includesContacts;
}

const sosResponseSchema = z.object({
  alert: sosAlertSchema,
  /** Why a public SOS was accepted without the requested trusted contacts. */
  contactsRefusalMessage: z.string().nullable(),
});

export type SosResponse = z.infer<typeof sosResponseSchema>;

/** Creates, updates and resolves an SOS. It is idempotent. */
export const syncSosEndpoint = {
  name: 'syncSos',
  inputSchema: sosRequestSchema,
  outputSchema: sosResponseSchema,
} satisfies Endpoint;

export const acknowledgeSosEndpoint = {
  name: 'acknowledgeSos',
  inputSchema: z.object({ alertId: idSchema }),
  outputSchema: emptySchema,
} satisfies Endpoint;
