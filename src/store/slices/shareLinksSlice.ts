import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { unionBy } from 'es-toolkit';

import { stopAllSharingEndpoint } from '../../../domain/crew/endpoints';
import {
  isLinkActive,
  isVisibleThroughLink,
  revokeShareLinkEndpoint,
  type ShareLink,
} from '../../../domain/shareLinks/shareLink';
import type { RootState } from '../rootReducer';
import { createPendingInputsSelector, matchConfirmedCommand } from './commandsSlice';
import { selectIsOffline } from './connectivitySlice';

interface ShareLinksState {
  /** Unrevoked links, which may have expired. Null until the server has answered once. */
  links: ShareLink[] | null;
  isListenerStale: boolean;
}

export interface LocalShareLink extends ShareLink {
  /** The link keeps working until the server confirms the revocation. */
  isRevocationPending: boolean;
}

const initialState: ShareLinksState = { links: null, isListenerStale: false };

export const PERSISTED_SHARE_LINKS_KEYS: (keyof ShareLinksState)[] = ['links'];

export const shareLinksSlice = createSlice({
  name: 'shareLinks',
  initialState,
  reducers: {
    linksReceived(state, { payload: links }: PayloadAction<ShareLink[]>) {
      state.links = links;
      state.isListenerStale = false;
    },
    linksListenerFailed(state) {
      state.isListenerStale = true;
    },
    linkCreated(state, { payload: link }: PayloadAction<ShareLink>) {
      state.links = unionBy(state.links ?? [], [link], ({ id }) => id);
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(matchConfirmedCommand(revokeShareLinkEndpoint), (state, { payload: command }) => {
        state.links &&= state.links.filter(({ id }) => id !== command.input.linkId);
      })
      .addMatcher(matchConfirmedCommand(stopAllSharingEndpoint), state => {
        state.links = [];
      });
  },
});

export const { linksReceived, linksListenerFailed, linkCreated } = shareLinksSlice.actions;

export function selectLinksLoadStatus(state: RootState): 'loading' | 'failed' | 'loaded' {
  if (state.shareLinks.links !== null) {
    return 'loaded';
  }
  return state.shareLinks.isListenerStale || selectIsOffline(state) ? 'failed' : 'loading';
}

const selectPendingRevokeInputs = createPendingInputsSelector(revokeShareLinkEndpoint);
const selectPendingStopAllInputs = createPendingInputsSelector(stopAllSharingEndpoint);

/** Newest first. It includes expired links, because expiry depends on the caller's time. */
export const selectLinks = createSelector(
  (state: RootState) => state.shareLinks.links,
  selectPendingRevokeInputs,
  selectPendingStopAllInputs,
  (links, revokeInputs, stopAllInputs): LocalShareLink[] =>
    (links ?? [])
      .map(link => ({
        ...link,
        isRevocationPending:
          stopAllInputs.length > 0 || revokeInputs.some(({ linkId }) => linkId === link.id),
      }))
      .sort((left, right) => right.createdAt - left.createdAt),
);

/** Counts the links that are active at `now` once every pending command is confirmed. */
export function selectActiveLinkCount(state: RootState, now: number): number {
  return selectLinks(state).filter(link => isLinkActive(link, now) && !link.isRevocationPending)
    .length;
}

/** Returns whether a link cannot show the last uploaded position, but could show the latest fix. */
export function selectIsLinkAwaitingPosition(state: RootState): boolean {
  const { latestFix, lastUpload } = state.location;
  return (
    latestFix !== null &&
    lastUpload !== null &&
    selectLinks(state).some(
      link => isVisibleThroughLink(link, latestFix) && !isVisibleThroughLink(link, lastUpload),
    )
  );
}
