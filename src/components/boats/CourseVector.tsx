import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { predictPosition } from '../../../domain/nearby/courseVector';
import type { FilteredFix } from '../../../domain/position/position';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectBoatsClockTime } from '../../store/slices/boatsSlice';
import { MapLine } from '../map';

interface CourseVectorProps {
  selectFix: (state: RootState) => FilteredFix | null;
  color: string;
}

export function CourseVector({ selectFix, color }: CourseVectorProps): ReactElement | null {
  const fix = useAppSelector(selectFix);
  const endPoint = useAppSelector(
    state => fix && predictPosition(fix, selectBoatsClockTime(state)),
    shallowEqual,
  );
  return fix && endPoint && <MapLine coordinates={[fix, endPoint]} color={color} width={2} />;
}
