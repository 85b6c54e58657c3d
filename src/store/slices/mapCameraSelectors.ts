import type { Coordinates } from '../../../domain/geo/coordinates';
import type { RootState } from '../rootReducer';
import { selectKnownAlerts, selectKnownObservations } from './alertsSelectors';
import { selectBoatPosition, selectOwnFix } from './boatsSlice';
import {
  selectFollowTarget,
  selectIsMapShowing,
  selectMapSelection,
  selectMapViewport,
} from './mapSlice';

export function selectCanMoveCamera(state: RootState): boolean {
  return selectIsMapShowing(state) && selectMapViewport(state) !== null;
}

export function selectIsAwaitingOwnFix(state: RootState): boolean {
  return selectFollowTarget(state)?.type === 'self' && selectOwnFix(state) === null;
}

/** Following pauses while the card of anything other than the followed boat is open. */
export function selectFollowedPosition(state: RootState): Coordinates | null {
  const target = selectFollowTarget(state);
  const selection = selectMapSelection(state);
  if (target?.type === 'self' && selection === null) {
    return selectOwnFix(state);
  }
  if (target?.type === 'boat' && (selection === null || selection.id === target.userId)) {
    return selectBoatPosition(state, target.userId);
  }
  return null;
}

/** Returns null for a weather alert, whose centre can be far from the part that is in view. */
export function selectSelectedPosition(state: RootState): Coordinates | null {
  const selection = selectMapSelection(state);
  switch (selection?.type) {
    case 'boat':
      return selectBoatPosition(state, selection.id);
    case 'chartFeature':
      return selection.coordinates;
    case 'station':
      return selectKnownObservations(state).find(item => item.stationId === selection.id) ?? null;
    case 'safetyAlert': {
      const alert = selectKnownAlerts(state).find(({ id }) => id === selection.id);
      return alert?.source === 'hazard_report' ? alert : null;
    }
    default:
      return null;
  }
}
