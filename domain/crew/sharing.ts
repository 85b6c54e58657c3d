import { z } from 'zod';

import { HOUR_MS, timestampSchema } from '../time';
import { hasPlus, type User } from '../user/user';
import type { CrewMember } from './crew';

export const SHARE_DURATIONS_HOURS = [1, 4, 12, 24] as const;

export const sharingRequestSchema = z.object({
  shareLocation: z.boolean(),
  /** Null shares until the toggle is turned off. */
  durationHours: z.literal(SHARE_DURATIONS_HOURS).nullable(),
  /** The start of `durationHours`, so that a delayed or repeated request does not extend it. */
  requestedAt: timestampSchema,
});
export type SharingRequest = z.infer<typeof sharingRequestSchema>;
export type ShareDuration = SharingRequest['durationHours'];

type ShareToggle = Pick<CrewMember, 'shareLocation' | 'shareUntil'>;
type SharingMirror = Pick<CrewMember, 'isSharingWithOwner' | 'sharingEndsAt'>;

export const SHARE_TOGGLE_OFF: ShareToggle = { shareLocation: false, shareUntil: null };
export const SHARING_MIRROR_OFF: SharingMirror = { isSharingWithOwner: false, sharingEndsAt: null };

export function createShareToggle(request: SharingRequest): ShareToggle {
  const { shareLocation, durationHours, requestedAt } = request;
  const hasEndTime = shareLocation && durationHours !== null;
  return { shareLocation, shareUntil: hasEndTime ? requestedAt + durationHours * HOUR_MS : null };
}

/** Returns false from `shareUntil` on, even before a job has changed `shareLocation`. */
export function isShareToggleOn({ shareLocation, shareUntil }: ShareToggle, now: number): boolean {
  return shareLocation && (shareUntil === null || now < shareUntil);
}

/** Returns what the viewer's row must hold for the `toggle` of `sharer`. Visibility has no effect. */
export function createSharingMirror(sharer: User, toggle: ShareToggle, now: number): SharingMirror {
  if (!hasPlus(sharer, now) || !isShareToggleOn(toggle, now)) {
    return SHARING_MIRROR_OFF;
  }
  const endTimes = [toggle.shareUntil, sharer.planExpiresAt].filter(time => time !== null);
  return { isSharingWithOwner: true, sharingEndsAt: Math.min(...endTimes) };
}

/** Returns whether the owner of the row may see the position of `member`. */
export function canWatchMember(member: CrewMember, now: number): boolean {
  return (
    member.status === 'active' &&
    member.isSharingWithOwner &&
    now < (member.sharingEndsAt ?? Infinity)
  );
}
