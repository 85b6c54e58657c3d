import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createDevShareLinksDependencies } from '../../../dev/functions/shareLinksDependencies';
import type { ShareLink } from '../../../domain/shareLinks/shareLink';
import type { User } from '../../../domain/user/user';
import { generateToken } from '../../../functions/src/core/token';
import { buildLinkUrl } from '../../../functions/src/shareLinks/linkUrl';
import { buildShareLink } from '../../support/shareLinkBuilders';
import { firestore } from './backend';
import { openTab, pressButton } from './phone';

export async function storeShareLink(owner: User, overrides: Partial<ShareLink> = {}) {
  const token = generateToken();
  const link = buildShareLink({
    id: randomUUID(),
    userId: owner.id,
    token,
    url: buildLinkUrl(createDevShareLinksDependencies(), token),
    createdAt: Date.now(),
    ...overrides,
  });
  await firestore.doc(`shareLinks/${link.id}`).set(link);
  return link;
}

export async function openTripLinks(page: Page) {
  await openTab(page, 'Trips');
  await pressButton(page, /^Trip links/);
}
