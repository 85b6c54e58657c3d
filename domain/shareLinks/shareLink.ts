import { z } from 'zod';

import { SHARE_DURATIONS_HOURS } from '../crew/sharing';
import { emptySchema, idSchema, type Endpoint } from '../endpoint';
import { formatDuration } from '../format/time';
import { MINUTE_MS, timestampSchema } from '../time';

export const MAX_ACTIVE_LINK_COUNT = 10;
export const LINK_ENDED_MESSAGE = 'This link has ended.';

export const linkTokenSchema = z.string().regex(/^[\w-]{32}$/);

const shareLinkSchema = z.object({
  id: idSchema,
  userId: idSchema,
  token: linkTokenSchema,
  url: z.string(),
  createdAt: timestampSchema,
  /** The earliest `recordedAt` that the link shows. It is never before `createdAt`. */
  visibleFrom: timestampSchema,
  expiresAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
});

/** `shareLinks/{id}`. */
export type ShareLink = z.infer<typeof shareLinkSchema>;

const linkRequestSchema = z.object({
  durationHours: z.literal(SHARE_DURATIONS_HOURS, 'Choose 1, 4, 12 or 24 hours.'),
  /** On the device clock, which dates the fixes and can be ahead of the server's. */
  requestedAt: timestampSchema,
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;
export type LinkDurationHours = LinkRequest['durationHours'];

export const createShareLinkEndpoint = {
  name: 'createShareLink',
  inputSchema: linkRequestSchema,
  outputSchema: shareLinkSchema,
} satisfies Endpoint;

export const revokeShareLinkEndpoint = {
  name: 'revokeShareLink',
  inputSchema: z.object({ linkId: idSchema }),
  outputSchema: emptySchema,
} satisfies Endpoint;

export function isLinkActive({ expiresAt, revokedAt }: ShareLink, now: number): boolean {
  return revokedAt === null && now < expiresAt;
}

export function isVisibleThroughLink(link: ShareLink, fix: { recordedAt: number }): boolean {
  return fix.recordedAt >= link.visibleFrom;
}

/** Example: `3 h 12 min left`. Rounds to the nearest minute, and never below one. */
export function formatTimeLeft(expiresAt: number, now: number): string {
  const minuteCount = Math.max(1, Math.round((expiresAt - now) / MINUTE_MS));
  return `${formatDuration(minuteCount * MINUTE_MS)} left`;
}
