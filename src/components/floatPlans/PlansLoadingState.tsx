import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { ListenerLoadState } from '../common';

/** The state of plans that the server has not delivered yet. */
export function PlansLoadingState(): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <ListenerLoadState
      subject="float plans"
      hasFailed={isOffline}
      failureHint="Plans appear as soon as you’re connected."
    />
  );
}
