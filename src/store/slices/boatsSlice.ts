import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { pick, pickBy } from 'es-toolkit';

import { canWatchMember } from '../../../domain/crew/sharing';
import {
  mergeCellResults,
  type CellResults,
  type PositionsByUserId,
} from '../../../domain/nearby/mergeCellResults';
import {
  calculateNearbyCutoff,
  isNearby,
  isPositionStale,
  MAX_BOATS_PER_CELL,
} from '../../../domain/nearby/nearby';
import type { FilteredFix, Position } from '../../../domain/position/position';
import type { RootState } from '../rootReducer';
import { selectIsOffline } from './connectivitySlice';
import { selectActiveMembers } from './crewSlice';
import { selectHasLocationPermission } from './deviceSlice';
import { selectLatestFix } from './locationSlice';
import { selectUserId } from './sessionSlice';

interface BoatsState {
  crewPositions: PositionsByUserId;
  /** Every boat in the queried cells, before trimming to the nearby radius. */
  cellPositions: PositionsByUserId;
  areCellsSynced: boolean;
  hasCrowdedCell: boolean;
  /** The time that selectors compare with, so that boats grey and leave without a snapshot. */
  clockTime: number;
}

const initialState: BoatsState = {
  crewPositions: {},
  cellPositions: {},
  areCellsSynced: false,
  hasCrowdedCell: false,
  clockTime: 0,
};

export const PERSISTED_BOATS_KEYS: (keyof BoatsState)[] = ['crewPositions', 'cellPositions'];

export const boatsSlice = createSlice({
  name: 'boats',
  initialState,
  reducers: {
    crewPositionReceived(state, { payload: position }: PayloadAction<Position>) {
      state.crewPositions[position.userId] = position;
    },
    crewPositionDeleted(state, { payload: userId }: PayloadAction<string>) {
      delete state.crewPositions[userId];
    },
    watchedMembersChanged(state, { payload: userIds }: PayloadAction<string[]>) {
      state.crewPositions = pick(state.crewPositions, userIds);
    },
    cellResultsReceived(state, { payload: results }: PayloadAction<CellResults>) {
      const cells = Object.values(results);
      state.cellPositions = mergeCellResults(current(state.cellPositions), results);
      state.areCellsSynced = cells.length > 0 && !cells.includes(null);
      state.hasCrowdedCell = cells.some(cell => cell !== null && cell.length >= MAX_BOATS_PER_CELL);
    },
    boatsClockTicked(state, { payload: now }: PayloadAction<number>) {
      state.clockTime = now;
      for (const { userId, recordedAt } of Object.values(state.cellPositions)) {
        if (recordedAt < calculateNearbyCutoff(now)) {
          delete state.cellPositions[userId];
        }
      }
    },
  },
});

export const {
  crewPositionReceived,
  crewPositionDeleted,
  watchedMembersChanged,
  cellResultsReceived,
  boatsClockTicked,
} = boatsSlice.actions;

export function selectBoatsClockTime(state: RootState): number {
  return state.boats.clockTime;
}

/** Returns the fix that distances are measured from, or null without location permission. */
export function selectOwnFix(state: RootState): FilteredFix | null {
  return selectHasLocationPermission(state) ? selectLatestFix(state) : null;
}

/** The members who share their position with the user. */
export const selectWatchedMemberIds = createSelector(
  selectActiveMembers,
  selectBoatsClockTime,
  (members, now) =>
    members.filter(member => canWatchMember(member, now)).map(({ userId }) => userId),
);

export const selectCrewPositions = createSelector(
  (state: RootState) => state.boats.crewPositions,
  selectWatchedMemberIds,
  (positions, userIds): PositionsByUserId => pick(positions, userIds),
);

/** Excludes the user's own boat, and boats that are on the map as crew. */
export const selectNearbyPositions = createSelector(
  (state: RootState) => state.boats.cellPositions,
  selectCrewPositions,
  selectUserId,
  selectOwnFix,
  selectBoatsClockTime,
  (positions, crewPositions, ownId, ownFix, now) =>
    pickBy(
      positions,
      position =>
        position.userId !== ownId &&
        !(position.userId in crewPositions) &&
        ownFix !== null &&
        isNearby(position, ownFix, now),
    ) as PositionsByUserId,
);

/** Returns null until the server has confirmed every cell, and while offline. */
export function selectNearbyCount(state: RootState): number | null {
  const isKnown = state.boats.areCellsSynced && !selectIsOffline(state);
  return isKnown ? Object.keys(selectNearbyPositions(state)).length : null;
}

export function selectHasCrowdedCell(state: RootState): boolean {
  return state.boats.hasCrowdedCell;
}

export function selectCrewPosition(state: RootState, userId: string): Position | null {
  return selectCrewPositions(state)[userId] ?? null;
}

/** Offline, a cached position is not live however recent it is. */
export function selectIsMemberLive(state: RootState, userId: string): boolean {
  const position = selectCrewPosition(state, userId);
  return (
    position !== null &&
    !isPositionStale(position, selectBoatsClockTime(state)) &&
    !selectIsOffline(state)
  );
}

export function selectIsCrewBoat(state: RootState, userId: string): boolean {
  return userId in selectCrewPositions(state);
}

/** Returns null when the boat is not on the map. */
export function selectBoatPosition(state: RootState, userId: string): Position | null {
  return selectCrewPosition(state, userId) ?? selectNearbyPositions(state)[userId] ?? null;
}
