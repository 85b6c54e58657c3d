import { selectBoatPosition, selectCrewPositions, selectOwnFix } from '../slices/boatsSlice';
import { mapFocusRequested, mapSelectionChanged } from '../slices/mapSlice';
import type { AppThunk } from '../store';

export function frameBoats(userIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const positions = userIds.map(userId => selectBoatPosition(getState(), userId));
    dispatch(mapFocusRequested(positions.filter(position => position !== null)));
  };
}

/** Centres the map on one boat and opens its card. */
export function focusBoat(userId: string): AppThunk {
  return dispatch => {
    dispatch(frameBoats([userId]));
    dispatch(mapSelectionChanged({ type: 'boat', id: userId }));
  };
}

/** Frames every crew boat together with the user's own. */
export function frameCrew(): AppThunk {
  return (dispatch, getState) => {
    const points = [selectOwnFix(getState()), ...Object.values(selectCrewPositions(getState()))];
    dispatch(mapFocusRequested(points.filter(point => point !== null)));
  };
}
