import {
  acceptCrewInviteEndpoint,
  createInviteCodeEndpoint,
  redeemInviteCodeEndpoint,
  removeCrewMemberEndpoint,
  setLocationSharingEndpoint,
  setTrustedContactEndpoint,
  stopAllSharingEndpoint,
} from '../../../domain/crew/endpoints';
import { createCallable } from '../core/callable';
import type { ServerContext, ServerFeature } from '../core/context';
import { acceptCrewInvite } from './acceptCrewInvite';
import { createInviteCode } from './createInviteCode';
import { deleteExpiredCrewInvites, endExpiredCrewSharing } from './jobs';
import { setLocationSharing, setTrustedContact } from './memberToggles';
import { redeemInviteCode } from './redeemInviteCode';
import { removeCrewMember } from './removeCrewMember';
import { stopAllSharing } from './stopAllSharing';

export function createCrewFeature(context: ServerContext): ServerFeature {
  return {
    functions: {
      ...createCallable(context, createInviteCodeEndpoint, createInviteCode),
      ...createCallable(context, redeemInviteCodeEndpoint, redeemInviteCode),
      ...createCallable(context, acceptCrewInviteEndpoint, acceptCrewInvite),
      ...createCallable(context, removeCrewMemberEndpoint, removeCrewMember),
      ...createCallable(context, setLocationSharingEndpoint, setLocationSharing),
      ...createCallable(context, setTrustedContactEndpoint, setTrustedContact),
      ...createCallable(context, stopAllSharingEndpoint, stopAllSharing),
    },
    jobs: [
      {
        name: 'endExpiredCrewSharing',
        intervalMinutes: 1,
        run: now => endExpiredCrewSharing(context, now),
      },
      {
        name: 'deleteExpiredCrewInvites',
        intervalMinutes: 60,
        run: now => deleteExpiredCrewInvites(context, now),
      },
    ],
  };
}
