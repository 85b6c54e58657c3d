import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Insets } from '../../../domain/geo/viewport';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectCrewPositions } from '../../store/slices/boatsSlice';
import {
  selectCanMoveCamera,
  selectFollowedPosition,
  selectIsAwaitingOwnFix,
  selectSelectedPosition,
} from '../../store/slices/mapCameraSelectors';
import {
  mapFocusApplied,
  selectFocusPoints,
  selectMapSelection,
  selectMapViewport,
} from '../../store/slices/mapSlice';
import { useChartMetadata } from '../chart/useChartArchive';
import { getOverviewPoints, getSurroundingPoints } from './overviewPoints';
import type { MarineMapHandle } from './useMapCamera';

/** Following a boat from farther out than this zooms in on it. */
const MIN_FOLLOW_ZOOM = 10;
/** The space around framed points that their markers and labels need. */
const MARKER_MARGIN: Insets = { top: 52, right: 72, bottom: 36, left: 72 };

interface CameraControllerProps {
  mapRef: RefObject<MarineMapHandle | null>;
  /** The heights that controls cover inside the map's padding. Framed points stay clear of them. */
  controlInsets: Pick<Insets, 'top' | 'bottom'>;
}

/**
 * Moves the Map screen's camera as the store asks. It is a component, not a hook, so that a
 * position update does not re-render the screen.
 */
export function CameraController({ mapRef, controlInsets }: CameraControllerProps): null {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const canMoveCamera = useAppSelector(selectCanMoveCamera);
  const focusPoints = useAppSelector(selectFocusPoints);
  const selection = useAppSelector(selectMapSelection);
  const followedPosition = useAppSelector(selectFollowedPosition);
  const isAwaitingOwnFix = useAppSelector(selectIsAwaitingOwnFix);
  const crewBoatCount = useAppSelector(state => Object.keys(selectCrewPositions(state)).length);
  const chartBounds = useChartMetadata()?.bounds;
  const isOverviewShown = useRef(false);

  const frameBetweenControls = useEffectEvent((points: Coordinates[]) =>
    mapRef.current?.framePoints(points, {
      ...MARKER_MARGIN,
      top: controlInsets.top + MARKER_MARGIN.top,
      bottom: controlInsets.bottom + MARKER_MARGIN.bottom,
    }),
  );

  useEffect(() => {
    const selectedPosition = selectSelectedPosition(store.getState());
    if (canMoveCamera && selectedPosition !== null) {
      mapRef.current?.centerOn(selectedPosition);
    }
  }, [canMoveCamera, selection, mapRef, store]);

  useEffect(() => {
    if (canMoveCamera && focusPoints !== null) {
      frameBetweenControls(focusPoints);
      dispatch(mapFocusApplied());
    }
  }, [canMoveCamera, focusPoints, dispatch]);

  useEffect(() => {
    if (canMoveCamera && isAwaitingOwnFix && selection === null) {
      const crewPositions = Object.values(selectCrewPositions(store.getState()));
      const points = getOverviewPoints(crewPositions, chartBounds);
      if (points !== null) {
        // A single point would be centred on the map, which can be under the controls.
        frameBetweenControls(points.length === 1 ? getSurroundingPoints(points[0]) : points);
      }
      isOverviewShown.current = true;
    }
  }, [
    canMoveCamera,
    isAwaitingOwnFix,
    selection,
    crewBoatCount,
    chartBounds,
    controlInsets.bottom,
    store,
  ]);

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
