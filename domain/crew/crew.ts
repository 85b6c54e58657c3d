import { hasPlus, type PublicProfile, type User } from '../user/user';

export const FREE_CREW_LIMIT = 2;

/** `crews/{crewId}/members/{userId}`. `crewId` is the uid of the crew's owner. */
export interface CrewMember extends PublicProfile {
  crewId: string;
  userId: string;
  /** `removed` exists only on the phone, until the server has deleted the row. */
  status: 'invited' | 'active' | 'removed';
  /** The owner's toggle: share the owner's position with this member. */
  shareLocation: boolean;
  /** End of `shareLocation`, or null for no end. */
  shareUntil: number | null;
  /** The `requestedAt` of the owner's last change of `shareLocation`. Absent before the first. */
  shareRequestedAt?: number;
  /** The owner's toggle: this member receives the owner's private SOS. */
  trustedContact: boolean;
  /** Server-maintained mirror: this member shares their position with the owner now. */
  isSharingWithOwner: boolean;
  /** When `isSharingWithOwner` expires: the member's end time or plan expiry, whichever is first. */
  sharingEndsAt: number | null;
  joinedAt: number | null;
}

/** The row in both users' crews from entering a code until accepting or declining. */
export interface CrewInvite extends CrewMember {
  status: 'invited';
  /** The owner of the code. Only the other user can accept. */
  inviterId: string;
  inviteExpiresAt: number;
}

export function isInvite(member: CrewMember): member is CrewInvite {
  return member.status === 'invited';
}

/** Returns whether the row's owner entered the code, and can therefore accept. */
export function isReceivedInvite(invite: CrewInvite): boolean {
  return invite.inviterId === invite.userId;
}

export function canAddMember(user: User, activeMemberCount: number, now: number): boolean {
  return hasPlus(user, now) || activeMemberCount < FREE_CREW_LIMIT;
}
