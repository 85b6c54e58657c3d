import { createSelector } from '@reduxjs/toolkit';
import { isEqual, throttle } from 'es-toolkit';

import type { CellResults } from '../../../domain/nearby/mergeCellResults';
import { listNearbyCells } from '../../../domain/nearby/nearby';
import type { Position } from '../../../domain/position/position';
import { SECOND_MS } from '../../../domain/time';
import { subscribeToCell, subscribeToPosition } from '../../api/boatsApi';
import { combineSubscriptions, startInterval, type Unsubscribe } from '../../utils/subscription';
import {
  boatsClockTicked,
  cellResultsReceived,
  crewPositionDeleted,
  crewPositionReceived,
  selectOwnFix,
  selectWatchedMemberIds,
  watchedMembersChanged,
} from '../slices/boatsSlice';
import { selectIsForeground } from '../slices/deviceSlice';
import { selectIsMapShowing } from '../slices/mapSlice';
import type { ListenerContext } from './context';
import { observeKeys } from './observeKeys';
import { observeState } from './observeState';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;
/** Also joins the two snapshots of a boat that moves between cells, so that it does not flicker. */
export const CELL_BATCH_INTERVAL_MS = SECOND_MS;

const selectQueriedCells = createSelector(
  selectIsMapShowing,
  selectOwnFix,
  (isMapShowing, ownFix) => (isMapShowing && ownFix !== null ? listNearbyCells(ownFix) : []),
);

function startClock({ store }: ListenerContext): Unsubscribe {
  function dispatchTick(): void {
    store.dispatch(boatsClockTicked(Date.now()));
  }

  dispatchTick();
  return startInterval(dispatchTick, CLOCK_INTERVAL_MS);
}

function startCrewPositionListeners({ store, services }: ListenerContext): Unsubscribe {
  return observeKeys(store, selectWatchedMemberIds, memberId =>
    subscribeToPosition(services.firebase, memberId, {
      onData: position =>
        store.dispatch(position ? crewPositionReceived(position) : crewPositionDeleted(memberId)),
    }),
  );
}

function startCellListeners({ store, services }: ListenerContext): Unsubscribe {
  const results: CellResults = {};
  const dispatchResults = throttle(
    () => store.dispatch(cellResultsReceived({ ...results })),
    CELL_BATCH_INTERVAL_MS,
    { edges: ['trailing'] },
  );

  function setResult(cell: string, positions: Position[] | null): void {
    results[cell] = positions;
    dispatchResults();
  }

  const stopObserving = observeKeys(store, selectQueriedCells, cell => {
    setResult(cell, null);
    const unsubscribe = subscribeToCell(services.firebase, cell, {
      onData: positions => setResult(cell, positions),
      onStale: () => setResult(cell, null),
    });
    return () => {
      unsubscribe();
      delete results[cell];
      dispatchResults();
    };
  });
  return combineSubscriptions([stopObserving, dispatchResults.flush]);
}

export function startBoatsListeners(context: ListenerContext): Unsubscribe {
  const { store } = context;
  return combineSubscriptions([
    observeState(store, selectIsForeground, isForeground =>
      isForeground
        ? combineSubscriptions([
            startClock(context),
            startCrewPositionListeners(context),
            startCellListeners(context),
          ])
        : undefined,
    ),
    // Eviction also runs in the background, where the position listeners are closed.
    observeState(
      store,
      selectWatchedMemberIds,
      memberIds => {
        store.dispatch(watchedMembersChanged(memberIds));
      },
      isEqual,
    ),
  ]);
}
