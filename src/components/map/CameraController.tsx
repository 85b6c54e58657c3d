import { useEffect, useRef, type RefObject } from 'react';

import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Insets } from '../../../domain/geo/viewport';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import {
  selectBoatPosition,
  selectCrewPositions,
  selectOwnFix,
} from '../../store/slices/boatsSlice';
import {
  mapFocusApplied,
  selectFocusPoints,
  selectFollowTarget,
  selectIsMapShowing,
  selectMapViewport,
} from '../../store/slices/mapSlice';
import { useChartMetadata } from '../chart/useChartArchive';
import { getOverviewPoints, getSurroundingPoints } from './overviewPoints';
import type { MarineMapHandle } from './useMapCamera';

/** Following a boat from farther out than this zooms in on it. */
const MIN_FOLLOW_ZOOM = 10;
/** Keeps framed markers and their labels clear of the Map screen's chips and buttons. */
const CONTROLS_MARGIN: Insets = { top: 100, right: 72, bottom: 210, left: 72 };

interface CameraControllerProps {
  mapRef: RefObject<MarineMapHandle | null>;
}

function selectCanMoveCamera(state: RootState): boolean {
  return selectIsMapShowing(state) && selectMapViewport(state) !== null;
}

function selectFollowedPosition(state: RootState): Coordinates | null {
  const target = selectFollowTarget(state);
  if (target === null) {
    return null;
  }
  return target.type === 'self' ? selectOwnFix(state) : selectBoatPosition(state, target.userId);
}

function selectIsAwaitingOwnFix(state: RootState): boolean {
  return selectFollowTarget(state)?.type === 'self' && selectOwnFix(state) === null;
}

/**
 * Moves the Map screen's camera as the store asks. It is a component, not a hook, so that a
 * position update does not re-render the screen.
 */
export function CameraController({ mapRef }: CameraControllerProps): null {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const canMoveCamera = useAppSelector(selectCanMoveCamera);
  const focusPoints = useAppSelector(selectFocusPoints);
  const followedPosition = useAppSelector(selectFollowedPosition);
  const isAwaitingOwnFix = useAppSelector(selectIsAwaitingOwnFix);
  const crewBoatCount = useAppSelector(state => Object.keys(selectCrewPositions(state)).length);
  const chartBounds = useChartMetadata()?.bounds;
  const isOverviewShown = useRef(false);

  useEffect(() => {
    if (canMoveCamera && focusPoints !== null) {
      mapRef.current?.framePoints(focusPoints, CONTROLS_MARGIN);
      dispatch(mapFocusApplied());
    }
  }, [canMoveCamera, focusPoints, mapRef, dispatch]);

  useEffect(() => {
    if (canMoveCamera && isAwaitingOwnFix) {
      const crewPositions = Object.values(selectCrewPositions(store.getState()));
      mapRef.current?.framePoints(getOverviewPoints(crewPositions, chartBounds), CONTROLS_MARGIN);
      isOverviewShown.current = true;
    }
  }, [canMoveCamera, isAwaitingOwnFix, crewBoatCount, chartBounds, mapRef, store]);

  useEffect(() => {
    if (!canMoveCamera || followedPosition === null) {
      return;
    }
    const zoom = selectMapViewport(store.getState())?.zoom ?? 0;
    if (isOverviewShown.current || zoom < MIN_FOLLOW_ZOOM) {
      mapRef.current?.framePoints(getSurroundingPoints(followedPosition));
      isOverviewShown.current = false;
    } else {
      mapRef.current?.centerOn(followedPosition);
    }
  }, [canMoveCamera, followedPosition, mapRef, store]);

  return null;
}
