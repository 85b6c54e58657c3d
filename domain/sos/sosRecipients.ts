import type { CrewMember } from '../crew/crew';
import { canWatchMember } from '../crew/sharing';
import type { Coordinates } from '../geo/coordinates';
import { calculateDistanceM } from '../geo/geodesy';
import { NEARBY_RADIUS_M, type Position } from '../position/position';
import { MINUTE_MS } from '../time';
import type { User } from '../user/user';
import { getSosPosition, type SosAck, type SosAlert } from './sosAlert';

export const MAX_RECIPIENT_FIX_AGE_MS = 30 * MINUTE_MS;

export type RecipientPosition = Pick<Position, 'userId' | 'lat' | 'lon' | 'recordedAt'>;

function isRecent({ recordedAt }: RecipientPosition, now: number): boolean {
  return now - recordedAt <= MAX_RECIPIENT_FIX_AGE_MS;
}

/** Returns the users whom a public SOS at `origin` reaches, whatever their visibility. */
export function selectSosRecipientIds(
  positions: RecipientPosition[],
  origin: Coordinates,
  now: number,
): string[] {
  return positions
    .filter(position => isRecent(position, now))
    .filter(position => calculateDistanceM(origin, position) <= NEARBY_RADIUS_M)
    .map(({ userId }) => userId);
}

interface Responder {
  user: User;
  position: RecipientPosition | null;
  /** The responder's row in the sender's crew. */
  crewMember: CrewMember | null;
}

/** Returns null unless the responder already shows a recent position to the sender. */
function calculateDisclosedDistanceM(
  alert: SosAlert,
  { user, position, crewMember }: Responder,
  now: number,
): number | null {
  const origin = getSosPosition(alert);
  if (origin === null || position === null || !isRecent(position, now)) {
    return null;
  }
  const distanceM = calculateDistanceM(origin, position);
  const isVisibleNearby = user.visibility === 'visible' && distanceM <= NEARBY_RADIUS_M;
  const isSharing = crewMember !== null && canWatchMember(crewMember, now);
  return isVisibleNearby || isSharing ? distanceM : null;
}

/** A hidden responder's name is withheld from a sender who is not their crew. */
export function createSosAck(alert: SosAlert, responder: Responder, now: number): SosAck {
  const { user, crewMember } = responder;
  const isNameWithheld = user.visibility === 'hidden' && crewMember?.status !== 'active';
  return {
    alertId: alert.id,
    userId: user.id,
    displayName: isNameWithheld ? null : user.displayName,
    distanceM: calculateDisclosedDistanceM(alert, responder, now),
    ackAt: now,
  };
}
