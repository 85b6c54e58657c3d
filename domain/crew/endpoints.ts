import { z } from 'zod';

import { emptySchema, idSchema, type Endpoint } from '../endpoint';
import { crewSchema, inviteCodeSchema } from './inviteCode';
import { sharingRequestSchema } from './sharing';

const memberInputSchema = z.object({ memberId: idSchema });
export type MemberInput = z.infer<typeof memberInputSchema>;

/** Returns the caller's unexpired code, or a new one when there is none or `shouldReplace`. */
export const createInviteCodeEndpoint = {
  name: 'createInviteCode',
  inputSchema: z.object({ shouldReplace: z.boolean() }),
  outputSchema: crewSchema,
} satisfies Endpoint;

export const redeemInviteCodeEndpoint = {
  name: 'redeemInviteCode',
  inputSchema: z.object({ code: inviteCodeSchema }),
  outputSchema: z.object({
    userId: z.string(),
    displayName: z.string(),
    boatName: z.string().nullable(),
  }),
} satisfies Endpoint;
export type Inviter = z.infer<typeof redeemInviteCodeEndpoint.outputSchema>;

export const acceptCrewInviteEndpoint = {
  name: 'acceptCrewInvite',
  inputSchema: memberInputSchema,
  outputSchema: emptySchema,
} satisfies Endpoint;

/** Also declines a received invite and cancels a sent one. */
export const removeCrewMemberEndpoint = {
  name: 'removeCrewMember',
  inputSchema: memberInputSchema,
  outputSchema: emptySchema,
} satisfies Endpoint;

export const setLocationSharingEndpoint = {
  name: 'setLocationSharing',
  inputSchema: memberInputSchema.extend(sharingRequestSchema.shape),
  outputSchema: emptySchema,
} satisfies Endpoint;

export const setTrustedContactEndpoint = {
  name: 'setTrustedContact',
  inputSchema: memberInputSchema.extend({ trustedContact: z.boolean() }),
  outputSchema: emptySchema,
} satisfies Endpoint;

export const stopAllSharingEndpoint = {
  name: 'stopAllSharing',
  inputSchema: emptySchema,
  outputSchema: emptySchema,
} satisfies Endpoint;
