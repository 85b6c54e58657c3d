import type { Firestore } from 'firebase-admin/firestore';

import { listCellRanges } from '../../../domain/geo/cellRanges';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { listCoveringCells } from '../../../domain/geo/geohash';
import { NEARBY_RADIUS_M } from '../../../domain/position/position';
import { getSosPosition, type SosAlert } from '../../../domain/sos/sosAlert';
import {
  MAX_RECIPIENT_FIX_AGE_MS,
  selectSosRecipientIds,
  type RecipientPosition,
} from '../../../domain/sos/sosRecipients';

/** A list is null when the alert does not go to that group, or has no position to search from. */
interface SosAudience {
  inRangeIds: string[] | null;
  contactIds: string[] | null;
}

/** Returns the recent positions in the cells that the SOS radius around `origin` touches. */
export async function listCandidatePositions(
  firestore: Firestore,
  origin: Coordinates,
  now: number,
): Promise<RecipientPosition[]> {
  const results = await Promise.all(
    listCellRanges(listCoveringCells(origin, NEARBY_RADIUS_M)).map(({ firstCell, lastCell }) =>
      firestore
        .collection('positions')
        .where('geohashCell', '>=', firstCell)
        .where('geohashCell', '<=', lastCell)
        .where('recordedAt', '>=', now - MAX_RECIPIENT_FIX_AGE_MS)
        .select('userId', 'lat', 'lon', 'recordedAt')
        .get(),
    ),
  );
  return results.flatMap(({ docs }) => docs.map(snapshot => snapshot.data() as RecipientPosition));
}

async function listInRangeIds(
  firestore: Firestore,
  alert: SosAlert,
  now: number,
): Promise<string[] | null> {
  const origin = getSosPosition(alert);
  if (alert.kind !== 'public' || origin === null) {
    return null;
  }
  const positions = await listCandidatePositions(firestore, origin, now);
  return selectSosRecipientIds(positions, origin, now).filter(id => id !== alert.senderId);
}

export async function listTrustedContactIds(
  firestore: Firestore,
  userId: string,
): Promise<string[]> {
  const { docs } = await firestore
    .collection(`crews/${userId}/members`)
    .where('status', '==', 'active')
    .where('trustedContact', '==', true)
    .get();
  return docs.map(({ id }) => id);
}

export async function findSosAudience(
  firestore: Firestore,
  alert: SosAlert,
  now: number,
): Promise<SosAudience> {
  const [inRangeIds, contactIds] = await Promise.all([
    listInRangeIds(firestore, alert, now),
    alert.includesContacts ? listTrustedContactIds(firestore, alert.senderId) : null,
  ]);
  return { inRangeIds, contactIds };
}
