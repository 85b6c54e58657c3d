import { pick } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { FilteredFix, Position } from '../../../domain/position/position';
import {
  isLinkActive,
  isVisibleThroughLink,
  type ShareLink,
} from '../../../domain/shareLinks/shareLink';
import type { TrackCursor, ViewerUpdate } from '../../../domain/shareLinks/viewerUpdate';
import type { User } from '../../../domain/user/user';
import type { ServerContext } from '../core/context';
import { findLink } from './linkStore';
import { readSharedTracks } from './readSharedTracks';

interface ViewerRequest {
  token: string;
  cursor: TrackCursor;
  now: number;
}

async function readSharedPosition(
  firestore: Firestore,
  link: ShareLink,
): Promise<FilteredFix | null> {
  const snapshot = await firestore.doc(`positions/${link.userId}`).get();
  const position = snapshot.data() as Position | undefined;
  if (position === undefined || !isVisibleThroughLink(link, position)) {
    return null;
  }
  return pick(position, ['lat', 'lon', 'speedMph', 'headingDeg', 'accuracyM', 'recordedAt']);
}

export async function readViewerUpdate(
  { firestore }: ServerContext,
  { token, cursor, now }: ViewerRequest,
): Promise<ViewerUpdate> {
  const link = await findLink(firestore, token);
  if (link === null || !isLinkActive(link, now)) {
    return { state: 'ended' };
  }
  const [owner, position, tracks] = await Promise.all([
    firestore.doc(`users/${link.userId}`).get(),
    readSharedPosition(firestore, link),
    readSharedTracks(firestore, link, cursor),
  ]);
  if (!owner.exists) {
    return { state: 'ended' };
  }
  const { displayName, boatName } = owner.data() as User;
  return {
    state: 'active',
    serverTime: now,
    expiresAt: link.expiresAt,
    displayName,
    boatName,
    position,
    tracks,
  };
}
