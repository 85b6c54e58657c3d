import type { CrewMember } from '../../domain/crew/crew';
import { calculateDestination } from '../../domain/geo/geodesy';
import type { Position } from '../../domain/position/position';
import type { SosRequest } from '../../domain/sos/sosEndpoints';
import { METERS_PER_MILE } from '../../domain/units';
import { getAlertCollection } from '../../functions/src/sos/sosDocuments';
import { syncSos } from '../../functions/src/sos/syncSos';
import { buildCrewMember, buildPosition, NOW } from './builders';
import { setUpServerContext, storeUser } from './serverContext';
import { buildSosRequest, SOS_FIX } from './sosBuilders';

/** Returns a server context in which the free user `owner` sends each SOS from `SOS_FIX`. */
export function setUpSosServer() {
  const context = setUpServerContext();
  const { firestore, pushSender } = context;
  beforeEach(() => storeUser(context));

  return {
    context,
    sendRequest(overrides: Partial<SosRequest> = {}, now = NOW) {
      return syncSos(context, { userId: 'owner', input: buildSosRequest(overrides), now });
    },
    async storeBoater(userId: string, distanceMiles: number, overrides: Partial<Position> = {}) {
      const coordinates = calculateDestination(SOS_FIX, distanceMiles * METERS_PER_MILE, 90);
      const position = buildPosition({ userId, ...coordinates, ...overrides });
      await storeUser(context, { id: userId, visibility: position.visibility });
      await firestore.doc(`positions/${userId}`).set(position);
    },
    async storeContact(userId: string, overrides: Partial<CrewMember> = {}) {
      await storeUser(context, { id: userId });
      await firestore
        .doc(`crews/owner/members/${userId}`)
        .set(buildCrewMember({ userId, trustedContact: true, ...overrides }));
    },
    async getAlert(alertId = 'alert') {
      return (await getAlertCollection(firestore).doc(alertId).get()).data();
    },
    listPushTitles(userId: string) {
      return pushSender.sentMessages
        .filter(({ deviceToken }) => deviceToken === `${userId}.phone`)
        .map(({ payload }) => payload.title);
    },
  };
}

export const SOS_PUSH_TITLE = 'SOS: Sam Carter needs help';
export const RESOLVED_PUSH_TITLE = 'Sam Carter is safe';
