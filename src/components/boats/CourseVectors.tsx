import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectBoatLayout } from '../../store/slices/boatLayout';
import {
  selectBoatPosition,
  selectCrewPositions,
  selectNearbyPositions,
  selectOwnFix,
} from '../../store/slices/boatsSlice';
import { COURSE_VECTOR_BUDGET } from '../chart/overlayBudgets';
import { CourseVector } from './CourseVector';
import { sortByDistance } from './sortByDistance';

/** One vector of the budget is the user's own. */
const MAX_BOAT_COUNT = COURSE_VECTOR_BUDGET.shapeCount - 1;

/** Sorted by id, so that one boat passing another does not change the result. */
const selectNearestBoatIds = createSelector(
  selectBoatLayout,
  selectCrewPositions,
  selectNearbyPositions,
  selectOwnFix,
  ({ singleUserIds }, crewPositions, nearbyPositions, ownFix) => {
    const positions = singleUserIds.map(userId => crewPositions[userId] ?? nearbyPositions[userId]);
    return sortByDistance(positions, ownFix)
      .slice(0, MAX_BOAT_COUNT)
      .map(({ userId }) => userId)
      .sort();
  },
);

/** Shows where the user's boat and the nearest unclustered boats will be on their present course. */
export function CourseVectors(): ReactElement {
  const { colors } = useTheme();
  const userIds = useAppSelector(selectNearestBoatIds, shallowEqual);
  return (
    <>
      <CourseVector selectFix={selectOwnFix} color={colors.primary} />
      {userIds.map(userId => (
        <CourseVector
          key={userId}
          selectFix={state => selectBoatPosition(state, userId)}
          color={colors.textSecondary}
        />
      ))}
    </>
  );
}
