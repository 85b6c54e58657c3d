import type { PublicProfile } from '../user/user';

/** `crews/{crewId}/members/{userId}`. `crewId` is the uid of the crew's owner. */
export interface CrewMember extends PublicProfile {
  crewId: string;
  userId: string;
  status: 'invited' | 'active' | 'removed';
  /** The owner's toggle: share the owner's position with this member. */
  shareLocation: boolean;
  /** End of `shareLocation`, or null for no end. */
  shareUntil: number | null;
  /** The owner's toggle: this member receives the owner's private SOS. */
  trustedContact: boolean;
  /** Server-maintained mirror: this member shares their position with the owner now. */
  isSharingWithOwner: boolean;
  joinedAt: number | null;
}
