import { createSelector } from '@reduxjs/toolkit';
import { difference, partition } from 'es-toolkit';

import { clusterBoats, type BoatLayout } from '../../../domain/nearby/clusterBoats';
import type { RootState } from '../rootReducer';
import { selectCrewPositions, selectNearbyPositions } from './boatsSlice';
import { selectSosSenderIds } from './incomingSosSlice';
import { selectFollowTarget, selectMapSelection, selectMapViewport } from './mapSlice';

export function selectSelectedBoatId(state: RootState): string | null {
  const selection = selectMapSelection(state);
  return selection?.type === 'boat' ? selection.id : null;
}

export function selectFollowedBoatId(state: RootState): string | null {
  const target = selectFollowTarget(state);
  return target?.type === 'boat' ? target.userId : null;
}

/**
 * The markers to draw. Crew and the selected or followed boat are never clustered, and the sender
 * of an SOS has an SOS marker instead.
 */
export const selectBoatLayout = createSelector(
  selectCrewPositions,
  selectNearbyPositions,
  selectSosSenderIds,
  selectSelectedBoatId,
  selectFollowedBoatId,
  selectMapViewport,
  (crewPositions, nearbyPositions, sosSenderIds, selectedId, followedId, viewport): BoatLayout => {
    const [focusedPositions, otherPositions] = partition(
      Object.values(nearbyPositions).filter(({ userId }) => !sosSenderIds.includes(userId)),
      ({ userId }) => userId === selectedId || userId === followedId,
    );
    const nearbyLayout = viewport && clusterBoats(otherPositions, viewport);
    const singleUserIds = [
      ...difference(Object.keys(crewPositions), sosSenderIds),
      ...focusedPositions.map(({ userId }) => userId),
      ...(nearbyLayout?.singleUserIds ?? []),
    ];
    return { singleUserIds, clusters: nearbyLayout?.clusters ?? [] };
  },
);
