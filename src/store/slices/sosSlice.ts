import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { isOwnSosActive, type OwnSos } from '../../../domain/sos/ownSos';
import type { SosAck, SosAlert, SosKind } from '../../../domain/sos/sosAlert';
import { MAX_REPLACED_ALERT_IDS, type SosResponse } from '../../../domain/sos/sosEndpoints';
import type { RootState } from '../rootReducer';

interface SosState {
  /** The SOS that this device is sending or resolving. */
  own: OwnSos | null;
  /** The account's active alert on the server, whichever device started it. */
  activeAlert: SosAlert | null;
  /** A listener snapshot can still report these as active after a response has ended them. */
  endedAlertIds: string[];
  acks: SosAck[];
}

const initialState: SosState = { own: null, activeAlert: null, endedAlertIds: [], acks: [] };

export const PERSISTED_SOS_KEYS: (keyof SosState)[] = ['own', 'acks'];

function createOwnSos(request: OwnSos['request']): OwnSos {
  return { request, confirmedRevision: 0, delivery: null, refusalMessage: null };
}

function listAlertIds({ request }: OwnSos): string[] {
  return [...request.replacedAlertIds, request.alertId].slice(-MAX_REPLACED_ALERT_IDS);
}

function recordDelivery(own: OwnSos, alert: SosAlert, now: number): void {
  // A response and a listener snapshot can arrive in either order.
  if (own.delivery === null || alert.updatedAt >= own.delivery.alert.updatedAt) {
    const firstConfirmedAt = own.delivery?.firstConfirmedAt ?? now;
    own.delivery = { alert, firstConfirmedAt, lastConfirmedAt: now };
  }
}

function getAlertActiveElsewhere({ own, activeAlert, endedAlertIds }: SosState): SosAlert | null {
  return own === null && activeAlert !== null && !endedAlertIds.includes(activeAlert.id)
    ? activeAlert
    : null;
}

export const sosSlice = createSlice({
  name: 'sos',
  initialState,
  reducers: {
    sosStarted: {
      prepare: (kind: SosKind, note: string) => ({
        payload: { alertId: nanoid(), kind, note: note.trim() || null },
      }),
      reducer(
        state,
        { payload }: PayloadAction<Pick<OwnSos['request'], 'alertId' | 'kind' | 'note'>>,
      ) {
        state.own = createOwnSos({
          ...payload,
          revision: 1,
          state: 'active',
          includesContacts: payload.kind === 'private',
          replacedAlertIds: state.own ? listAlertIds(state.own) : [],
        });
        state.acks = [];
      },
    },
    sosUpdateRequested({ own }) {
      if (own && isOwnSosActive(own)) {
        own.request.revision++;
      }
    },
    sosMadePublic({ own }) {
      if (own) {
        own.request.kind = 'public';
        own.request.revision++;
        own.refusalMessage = null;
      }
    },
    sosContactsAdded({ own }) {
      if (own) {
        own.request.includesContacts = true;
        own.request.revision++;
      }
    },
    sosResolved(state) {
      const alert = getAlertActiveElsewhere(state);
      if (state.own) {
        state.own.request.state = 'resolved';
        state.own.request.revision++;
        state.own.refusalMessage = null;
      } else if (alert) {
        const { id: alertId, revision, kind, includesContacts, note } = alert;
        const request = { alertId, revision, kind, includesContacts, note };
        state.own = createOwnSos({ ...request, state: 'resolved', replacedAlertIds: [] });
      }
    },
    sosSyncConfirmed(
      state,
      { payload }: PayloadAction<SosResponse & { revision: number; now: number }>,
    ) {
      const { own } = state;
      const { alert, contactsRefusalMessage, revision, now } = payload;
      if (own?.request.alertId !== alert.id) {
        return;
      }
      own.confirmedRevision = revision;
      own.refusalMessage = null;
      recordDelivery(own, alert, now);
      if (contactsRefusalMessage !== null) {
        own.request.includesContacts = false;
      }
      // An SOS that reached its time limit stays on screen, since the user may still need help.
      const needsExpiryNotice =
        alert.state === 'expired' && alert.supersededBy === null && own.request.state === 'active';
      if (alert.state !== 'active' && !needsExpiryNotice) {
        state.endedAlertIds = listAlertIds(own);
        state.own = null;
        state.acks = [];
      }
    },
    sosSyncRefused({ own }, { payload }: PayloadAction<{ alertId: string; message: string }>) {
      if (own?.request.alertId === payload.alertId) {
        own.refusalMessage = payload.message;
      }
    },
    activeAlertReceived(
      state,
      { payload }: PayloadAction<{ alert: SosAlert | null; now: number }>,
    ) {
      const { own } = state;
      const { alert, now } = payload;
      state.activeAlert = alert;
      state.acks = state.acks.filter(({ alertId }) => alertId === alert?.id);
      if (alert !== null && own?.request.alertId === alert.id) {
        recordDelivery(own, alert, now);
      } else if (own?.delivery?.alert.state === 'active') {
        // The alert has ended on the server. The response to one more request says how.
        own.request.revision++;
      }
    },
    sosAcksReceived(state, { payload: acks }: PayloadAction<SosAck[]>) {
      state.acks = acks;
    },
  },
});

export const {
  sosStarted,
  sosUpdateRequested,
  sosMadePublic,
  sosContactsAdded,
  sosResolved,
  sosSyncConfirmed,
  sosSyncRefused,
  activeAlertReceived,
  sosAcksReceived,
} = sosSlice.actions;

export function selectOwnSos(state: RootState): OwnSos | null {
  return state.sos.own;
}

/** Whether an SOS that this device started is active, delivered or not. */
export function selectIsSosActive({ sos }: RootState): boolean {
  return sos.own !== null && isOwnSosActive(sos.own);
}

/** Returns the active alert that another device of this account started. */
export function selectAlertActiveElsewhere(state: RootState): SosAlert | null {
  return getAlertActiveElsewhere(state.sos);
}

export function selectIsSosActiveElsewhere(state: RootState): boolean {
  return selectAlertActiveElsewhere(state) !== null;
}

/** Returns the server's copy of the account's SOS, whichever device started it. */
export function selectDeliveredAlert(state: RootState): SosAlert | null {
  return state.sos.own?.delivery?.alert ?? selectAlertActiveElsewhere(state);
}

/** Returns this device's SOS while it has a revision that the server has not confirmed. */
export function selectUnsentSos({ sos: { own } }: RootState): OwnSos | null {
  return own !== null && own.request.revision > own.confirmedRevision ? own : null;
}

export function selectHasUnsentSos(state: RootState): boolean {
  return selectUnsentSos(state) !== null;
}

export function selectSosAcks(state: RootState): SosAck[] {
  return state.sos.acks;
}
