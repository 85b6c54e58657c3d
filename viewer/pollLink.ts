import { isRefusal } from '../domain/refusal';
import {
  getTrackCursor,
  mergeTracks,
  type ActiveViewerUpdate,
  type TrackCursor,
  type ViewerUpdate,
} from '../domain/shareLinks/viewerUpdate';
import { SECOND_MS } from '../domain/time';
import type { Unsubscribe } from '../src/utils/subscription';

export const POLL_INTERVAL_MS = 5 * SECOND_MS;

export interface ActiveLinkState {
  status: 'connected' | 'reconnecting';
  /** The latest update, with every track point received so far. */
  trip: ActiveViewerUpdate;
  /** Server time minus browser time. */
  clockOffsetMs: number;
  /** Why the server refused the latest poll. */
  refusalMessage: string | null;
}

export type LinkState =
  | ActiveLinkState
  | { status: 'unreachable'; refusalMessage: string | null }
  | { status: 'loading' | 'ended' };

/** Reports the link's state after each poll, until the server says that the link has ended. */
export function pollLink(
  fetchUpdate: (cursor: TrackCursor) => Promise<ViewerUpdate>,
  onState: (state: LinkState) => void,
): Unsubscribe {
  let lastActiveState: ActiveLinkState | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function fetchState(): Promise<LinkState> {
    const knownTracks = lastActiveState?.trip.tracks ?? [];
    const update = await fetchUpdate(getTrackCursor(knownTracks));
    if (update.state === 'ended') {
      return { status: 'ended' };
    }
    lastActiveState = {
      status: 'connected',
      trip: { ...update, tracks: mergeTracks(knownTracks, update.tracks) },
      clockOffsetMs: update.serverTime - Date.now(),
      refusalMessage: null,
    };
    return lastActiveState;
  }

  function createFailureState(error: unknown): LinkState {
    const refusalMessage = isRefusal(error) ? error.message : null;
    return lastActiveState
      ? { ...lastActiveState, status: 'reconnecting', refusalMessage }
      : { status: 'unreachable', refusalMessage };
  }

  async function runPoll(): Promise<void> {
    const state = await fetchState().catch(createFailureState);
    if (isStopped) {
      return;
    }
    onState(state);
    if (state.status !== 'ended') {
      timeoutId = setTimeout(runPoll, POLL_INTERVAL_MS);
    }
  }

  void runPoll();
  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
  };
}
