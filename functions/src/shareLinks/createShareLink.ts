import { randomUUID } from 'node:crypto';

import { RefusalError } from '../../../domain/refusal';
import {
  isLinkActive,
  MAX_ACTIVE_LINK_COUNT,
  type LinkRequest,
  type ShareLink,
} from '../../../domain/shareLinks/shareLink';
import { HOUR_MS } from '../../../domain/time';
import type { CallRequest } from '../core/context';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { generateToken } from '../core/token';
import { assertPlus, requireUser } from '../core/users';
import type { ShareLinksContext } from './dependencies';
import { getLinksCollection, queryUnrevokedLinks } from './linkStore';
import { buildLinkUrl } from './linkUrl';

export const CREATION_RATE_LIMIT: RateLimit = {
  name: 'createShareLink',
  maxAttempts: 30,
  windowMs: HOUR_MS,
  message: 'That’s too many links in one hour.',
};

export async function createShareLink(
  context: ShareLinksContext,
  { userId, input, now }: CallRequest<LinkRequest>,
): Promise<ShareLink> {
  const { firestore } = context;
  assertPlus(await requireUser(firestore, userId), now);
  await consumeRateLimit(firestore, userId, CREATION_RATE_LIMIT, now);

  const token = generateToken();
  const link: ShareLink = {
    id: randomUUID(),
    userId,
    token,
    url: buildLinkUrl(context, token),
    createdAt: now,
    visibleFrom: Math.max(now, input.requestedAt),
    expiresAt: now + input.durationHours * HOUR_MS,
    revokedAt: null,
  };
  await firestore.runTransaction(async transaction => {
    const { docs } = await transaction.get(queryUnrevokedLinks(firestore, userId));
    const activeLinks = docs.filter(snapshot => isLinkActive(snapshot.data() as ShareLink, now));
    if (activeLinks.length >= MAX_ACTIVE_LINK_COUNT) {
      throw new RefusalError(
        'link-limit',
        `You have ${MAX_ACTIVE_LINK_COUNT} active links. Revoke one to create another.`,
      );
    }
    transaction.create(getLinksCollection(firestore).doc(link.id), link);
  });
  return link;
}
