import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual, keyBy, pick } from 'es-toolkit';

import { getSosPosition, type IncomingSosEntry, type SosAlert } from '../../../domain/sos/sosAlert';
import { acknowledgeSosEndpoint } from '../../../domain/sos/sosEndpoints';
import type { RootState } from '../rootReducer';
import {
  createPendingInputsSelector,
  enqueueCommand,
  matchConfirmedCommand,
  type Command,
} from './commandsSlice';

interface ReceivedSos {
  alert: SosAlert;
  /** `alert.expiresAt` on this phone's clock, so that a wrong clock cannot hide an SOS. */
  deviceExpiresAt: number;
  /** False while `alert` is active, or expired only by this phone's clock. */
  isEndConfirmed: boolean;
  isAcknowledged: boolean;
  wasOpened: boolean;
  /** The user has closed the notice of the alert's end. */
  isDismissed: boolean;
}

/** Both records are keyed by alert id. */
interface IncomingSosState {
  entries: Record<string, IncomingSosEntry>;
  received: Record<string, ReceivedSos>;
  areEntriesSynced: boolean;
}

const initialState: IncomingSosState = { entries: {}, received: {}, areEntriesSynced: false };

export const PERSISTED_INCOMING_SOS_KEYS: (keyof IncomingSosState)[] = ['entries', 'received'];

function updateReceivedSos(
  state: IncomingSosState,
  alertId: string,
  changes: Partial<ReceivedSos>,
): void {
  if (alertId in state.received) {
    Object.assign(state.received[alertId], changes);
  }
}

export const incomingSosSlice = createSlice({
  name: 'incomingSos',
  initialState,
  reducers: {
    incomingEntriesReceived(state, { payload: entries }: PayloadAction<IncomingSosEntry[]>) {
      state.entries = keyBy(entries, ({ alertId }) => alertId);
      state.received = pick(state.received, Object.keys(state.entries));
      state.areEntriesSynced = true;
    },
    incomingEntriesBecameStale(state) {
      state.areEntriesSynced = false;
    },
    incomingAlertReceived(state, { payload }: PayloadAction<{ alert: SosAlert; now: number }>) {
      const { alert, now } = payload;
      const isEndConfirmed = alert.state !== 'active';
      state.received[alert.id] = {
        alert,
        deviceExpiresAt: now + alert.expiresAt - alert.updatedAt,
        isEndConfirmed,
        isAcknowledged: state.received[alert.id]?.isAcknowledged ?? false,
        wasOpened: state.received[alert.id]?.wasOpened ?? false,
        isDismissed: false,
      };
    },
    incomingExpiryChecked(state, { payload: now }: PayloadAction<number>) {
      for (const { alert, deviceExpiresAt } of Object.values(state.received)) {
        if (alert.state === 'active' && now >= deviceExpiresAt) {
          alert.state = 'expired';
        }
      }
    },
    incomingSosOpened(state, { payload: alertId }: PayloadAction<string>) {
      updateReceivedSos(state, alertId, { wasOpened: true });
    },
    incomingSosDismissed(state, { payload: alertId }: PayloadAction<string>) {
      const hasEnded = state.received[alertId]?.alert.state !== 'active';
      updateReceivedSos(state, alertId, { isDismissed: hasEnded });
    },
  },
  extraReducers: builder => {
    builder.addMatcher(matchConfirmedCommand(acknowledgeSosEndpoint), (state, { payload }) =>
      updateReceivedSos(state, payload.input.alertId, { isAcknowledged: true }),
    );
  },
});

export const {
  incomingEntriesReceived,
  incomingEntriesBecameStale,
  incomingAlertReceived,
  incomingExpiryChecked,
  incomingSosOpened,
  incomingSosDismissed,
} = incomingSosSlice.actions;

export function acknowledgeSos(alertId: string): PayloadAction<Command> {
  return enqueueCommand(
    acknowledgeSosEndpoint,
    { alertId },
    { key: alertId, refusalMessage: 'Your acknowledgment was not sent.' },
  );
}

/** Keeps the previous array when a position update leaves its elements unchanged. */
const STABLE_RESULT_OPTIONS = { memoizeOptions: { resultEqualityCheck: isEqual } };

/** Newest first. */
const selectReceivedList = createSelector(
  (state: RootState) => state.incomingSos.received,
  received => Object.values(received).sort((a, b) => b.alert.createdAt - a.alert.createdAt),
);

export const selectActiveIncomingAlerts = createSelector(selectReceivedList, list =>
  list.map(({ alert }) => alert).filter(({ state }) => state === 'active'),
);

export const selectUndismissedEndedAlerts = createSelector(selectReceivedList, list =>
  list
    .filter(({ alert, isDismissed }) => alert.state !== 'active' && !isDismissed)
    .map(({ alert }) => alert),
);

export function selectActiveIncomingSosCount(state: RootState): number {
  return selectActiveIncomingAlerts(state).length;
}

/** Returns the users who have an SOS marker on the map, which replaces their boat marker. */
export const selectSosSenderIds = createSelector(
  selectActiveIncomingAlerts,
  alerts => alerts.filter(alert => getSosPosition(alert) !== null).map(({ senderId }) => senderId),
  STABLE_RESULT_OPTIONS,
);

/** Returns the ids of the alerts that can still change on the server. */
export const selectSubscribedAlertIds = createSelector(
  (state: RootState) => state.incomingSos,
  ({ entries, received }) => Object.keys(entries).filter(id => !received[id]?.isEndConfirmed),
  STABLE_RESULT_OPTIONS,
);

export function selectUnopenedAlertId(state: RootState): string | null {
  const unopened = selectReceivedList(state).find(
    ({ alert, wasOpened }) => alert.state === 'active' && !wasOpened,
  );
  return unopened?.alert.id ?? null;
}

export function selectIncomingAlert(state: RootState, alertId: string): SosAlert | null {
  return state.incomingSos.received[alertId]?.alert ?? null;
}

/** Whether the server has confirmed that this user has no access to the alert. */
export function selectIsIncomingAlertRemoved({ incomingSos }: RootState, alertId: string): boolean {
  return incomingSos.areEntriesSynced && !(alertId in incomingSos.entries);
}

export function selectIsTrustedRecipient(state: RootState, alertId: string): boolean {
  return state.incomingSos.entries[alertId]?.isTrustedContact ?? false;
}

const selectPendingAcks = createPendingInputsSelector(acknowledgeSosEndpoint);

export function selectAckStatus(state: RootState, alertId: string): 'none' | 'pending' | 'sent' {
  const { entries, received } = state.incomingSos;
  if (received[alertId]?.isAcknowledged || entries[alertId]?.ackAt) {
    return 'sent';
  }
  return selectPendingAcks(state).some(input => input.alertId === alertId) ? 'pending' : 'none';
}
