import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ChartAid, ChartHazard, ChartZone } from '../../../domain/charts/chartFeatures';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Viewport } from '../../../domain/geo/viewport';
import type { RootState } from '../rootReducer';

export type MapStyle = 'ocean' | 'nautical' | 'satellite' | 'road' | 'seamarks';
export type MapOverlay = 'depth' | 'aids' | 'hazards' | 'weather' | 'traffic';

/** A chart feature that opens a card. */
export type SelectableFeature = ChartAid | ChartHazard | ChartZone;

/** The map object whose card is open. */
export type MapSelection =
  | { type: 'boat' | 'safetyAlert' | 'station'; id: string }
  | { type: 'chartFeature'; id: string; feature: SelectableFeature; coordinates: Coordinates };

/** The boat that the camera keeps centred. */
export type FollowTarget = { type: 'self' } | { type: 'boat'; userId: string };

interface MapState {
  style: MapStyle;
  overlays: Record<MapOverlay, boolean>;
  isScreenFocused: boolean;
  viewport: Viewport | null;
  selection: MapSelection | null;
  followTarget: FollowTarget | null;
  /** Points that the Map screen frames as soon as it is showing. */
  focusPoints: Coordinates[] | null;
}

const initialState: MapState = {
  style: 'ocean',
  overlays: { depth: true, aids: true, hazards: true, weather: false, traffic: false },
  isScreenFocused: false,
  viewport: null,
  selection: null,
  followTarget: { type: 'self' },
  focusPoints: null,
};

export const PERSISTED_MAP_KEYS: (keyof MapState)[] = ['style', 'overlays'];

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    mapStyleChanged(state, { payload: style }: PayloadAction<MapStyle>) {
      state.style = style;
      // These two styles are defined by an overlay, which the user can turn off again.
      state.overlays.depth ||= style === 'nautical';
      state.overlays.aids ||= style === 'seamarks';
    },
    overlayToggled(state, { payload }: PayloadAction<{ overlay: MapOverlay; isOn: boolean }>) {
      state.overlays[payload.overlay] = payload.isOn;
    },
    mapScreenFocusChanged(state, { payload: isFocused }: PayloadAction<boolean>) {
      state.isScreenFocused = isFocused;
    },
    mapViewportChanged(state, { payload: viewport }: PayloadAction<Viewport>) {
      state.viewport = viewport;
    },
    mapSelectionChanged(state, { payload: selection }: PayloadAction<MapSelection | null>) {
      state.selection = selection;
    },
    followTargetChanged(state, { payload: target }: PayloadAction<FollowTarget | null>) {
      state.followTarget = target;
    },
    mapFocusRequested(state, { payload: points }: PayloadAction<Coordinates[]>) {
      if (points.length > 0) {
        state.focusPoints = points;
        state.followTarget = null;
        state.selection = null;
      }
    },
    mapFocusApplied(state) {
      state.focusPoints = null;
    },
  },
});

export const {
  mapStyleChanged,
  overlayToggled,
  mapScreenFocusChanged,
  mapViewportChanged,
  mapSelectionChanged,
  followTargetChanged,
  mapFocusRequested,
  mapFocusApplied,
} = mapSlice.actions;

export function selectMapStyle(state: RootState): MapStyle {
  return state.map.style;
}

export function selectOverlays(state: RootState): Record<MapOverlay, boolean> {
  return state.map.overlays;
}

export function selectIsOverlayOn(state: RootState, overlay: MapOverlay): boolean {
  return state.map.overlays[overlay];
}

/** True while the Map screen is focused and the app is in the foreground. */
export function selectIsMapShowing(state: RootState): boolean {
  return state.map.isScreenFocused && state.device.isForeground;
}

/** Null until the Map screen has been laid out. */
export function selectMapViewport(state: RootState): Viewport | null {
  return state.map.viewport;
}

export function selectMapSelection(state: RootState): MapSelection | null {
  return state.map.selection;
}

export function selectFollowTarget(state: RootState): FollowTarget | null {
  return state.map.followTarget;
}

export function selectFocusPoints(state: RootState): Coordinates[] | null {
  return state.map.focusPoints;
}
