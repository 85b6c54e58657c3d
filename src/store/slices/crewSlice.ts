import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isInvite, type CrewMember } from '../../../domain/crew/crew';
import type { Crew } from '../../../domain/crew/inviteCode';
import type { RootState } from '../rootReducer';
import { commandConfirmed, selectPendingCommands } from './commandsSlice';
import { selectIsOffline } from './connectivitySlice';
import { applyPendingCommands, getMemberChanges, type LocalCrewMember } from './crewCommands';

interface CrewState {
  crew: Crew | null;
  /** Null until the server has answered once. */
  members: CrewMember[] | null;
  isListenerStale: boolean;
}

const initialState: CrewState = { crew: null, members: null, isListenerStale: false };

export const PERSISTED_CREW_KEYS: (keyof CrewState)[] = ['crew', 'members'];

export const crewSlice = createSlice({
  name: 'crew',
  initialState,
  reducers: {
    crewReceived(state, { payload: crew }: PayloadAction<Crew | null>) {
      state.crew = crew;
    },
    membersReceived(state, { payload: members }: PayloadAction<CrewMember[]>) {
      state.members = members;
      state.isListenerStale = false;
    },
    membersListenerFailed(state) {
      state.isListenerStale = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(commandConfirmed, (state, { payload: command }) => {
      state.members &&= state.members
        .map(member => ({ ...member, ...getMemberChanges(member, command) }))
        .filter(({ status }) => status !== 'removed');
    });
  },
});

export const { crewReceived, membersReceived, membersListenerFailed } = crewSlice.actions;

export function selectCrew(state: RootState): Crew | null {
  return state.crew.crew;
}

export function selectCrewLoadStatus(state: RootState): 'loading' | 'failed' | 'loaded' {
  if (state.crew.members !== null) {
    return 'loaded';
  }
  return state.crew.isListenerStale || selectIsOffline(state) ? 'failed' : 'loading';
}

const selectMembers = createSelector(
  (state: RootState) => state.crew.members,
  selectPendingCommands,
  (members, commands) =>
    (members ?? [])
      .map(member => applyPendingCommands(member, commands))
      .sort((left, right) => left.displayName.localeCompare(right.displayName)),
);

/** Sorted by name, with pending changes applied. */
export const selectActiveMembers = createSelector(selectMembers, members =>
  members.filter(({ status }) => status === 'active'),
);

export const selectTrustedContacts = createSelector(selectActiveMembers, members =>
  members.filter(({ trustedContact }) => trustedContact),
);

export const selectInvites = createSelector(selectMembers, (members: CrewMember[]) =>
  members.filter(isInvite),
);

/** Members and invites whose removal the server has not confirmed. */
export const selectPendingRemovals = createSelector(selectMembers, members =>
  members.filter(({ status }) => status === 'removed'),
);

export function selectActiveMember(state: RootState, userId: string): LocalCrewMember | null {
  return selectActiveMembers(state).find(member => member.userId === userId) ?? null;
}
