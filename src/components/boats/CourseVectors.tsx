import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectBoatLayout } from '../../store/slices/boatLayout';
import { selectBoatPosition, selectOwnFix } from '../../store/slices/boatsSlice';
import { CourseVector } from './CourseVector';

/** Shows where the user's boat and each unclustered boat will be on its present course. */
export function CourseVectors(): ReactElement {
  const { colors } = useTheme();
  const userIds = useAppSelector(state => selectBoatLayout(state).singleUserIds, shallowEqual);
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
