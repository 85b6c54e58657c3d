import { createSelector } from '@reduxjs/toolkit';
import { compact, mapValues } from 'es-toolkit';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { projectToWorld, type WorldPoint } from '../../../domain/geo/viewport';
import { getSosPosition } from '../../../domain/sos/sosAlert';
import type { RootState } from '../../store/rootReducer';
import { selectBoatLayout, selectSelectedBoatId } from '../../store/slices/boatLayout';
import {
  selectBoatPosition,
  selectBoatsClockTime,
  selectCrewPositions,
  selectNearbyPositions,
  selectOwnFix,
} from '../../store/slices/boatsSlice';
import { selectActiveIncomingAlerts } from '../../store/slices/incomingSosSlice';
import { selectMapViewport } from '../../store/slices/mapSlice';
import { estimateLabelWidth } from './BoatLabel';
import { CREW_SYMBOL_SIZE } from './CrewBoatSymbol';
import {
  chooseLabelSides,
  createCenteredBox,
  createSymbolBox,
  type LabelSide,
  type MarkerSize,
} from './labelLayout';
import { createMarkerContent, type MarkerContent } from './markerContent';
import { NEARBY_SYMBOL_SIZE } from './NearbyBoatSymbol';

/** The opaque part of a cluster or SOS marker, in screen points. */
const BADGE_SIZE = 44;

export function getMarkerSize(content: MarkerContent, isCrew: boolean): MarkerSize {
  return {
    symbolSize: isCrew ? CREW_SYMBOL_SIZE : NEARBY_SYMBOL_SIZE,
    labelWidth: estimateLabelWidth(content),
  };
}

export function selectMarkerContent(state: RootState, userId: string): MarkerContent | null {
  const position = selectBoatPosition(state, userId);
  return position && createMarkerContent(position, selectBoatsClockTime(state));
}

/** Rounds to whole points, so that a floating-point error cannot make adjacent boxes overlap. */
function projectToGrid(coordinates: Coordinates, zoom: number): WorldPoint {
  return mapValues(projectToWorld(coordinates, zoom), Math.round);
}

const selectLabelSides = createSelector(
  selectBoatLayout,
  selectCrewPositions,
  selectNearbyPositions,
  selectOwnFix,
  selectActiveIncomingAlerts,
  selectBoatsClockTime,
  (state: RootState) => selectMapViewport(state)?.zoom ?? 0,
  ({ singleUserIds, clusters }, crewPositions, nearbyPositions, ownFix, sosAlerts, now, zoom) => {
    const boats = singleUserIds.map(userId => {
      const position = crewPositions[userId] ?? nearbyPositions[userId];
      const size = getMarkerSize(createMarkerContent(position, now), userId in crewPositions);
      return { userId, center: projectToGrid(position, zoom), ...size };
    });
    const badgeBoxes = compact([
      ...clusters.map(({ center }) => center),
      ...sosAlerts.map(getSosPosition),
    ]).map(coordinates => createCenteredBox(projectToGrid(coordinates, zoom), BADGE_SIZE));
    const ownBoatBox = ownFix && createSymbolBox(projectToGrid(ownFix, zoom));
    return chooseLabelSides(boats, compact([ownBoatBox, ...badgeBoxes]));
  },
);

/** Returns null when the label is omitted, which that of the selected boat never is. */
export function selectLabelSide(state: RootState, userId: string): LabelSide | null {
  const fallbackSide = selectSelectedBoatId(state) === userId ? 'below' : null;
  return selectLabelSides(state)[userId] ?? fallbackSide;
}
