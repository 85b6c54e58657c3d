import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectCrewLoadStatus } from '../../store/slices/crewSlice';
import { ListenerLoadState } from '../common';

interface CrewLoadStateProps {
  /** The empty state, shown only after the server has confirmed that there are no members. */
  children: ReactElement;
}

export function CrewLoadState({ children }: CrewLoadStateProps): ReactElement {
  const loadStatus = useAppSelector(selectCrewLoadStatus);
  return loadStatus === 'loaded' ? (
    children
  ) : (
    <ListenerLoadState
      subject="your crew"
      hasFailed={loadStatus === 'failed'}
      failureHint="Your crew appears as soon as you’re connected."
    />
  );
}
