import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectLinksLoadStatus } from '../../store/slices/shareLinksSlice';
import { ListenerLoadState } from '../common';

interface LinksLoadStateProps {
  /** The empty state, shown only after the server has confirmed that there are no links. */
  children: ReactElement;
}

export function LinksLoadState({ children }: LinksLoadStateProps): ReactElement {
  const loadStatus = useAppSelector(selectLinksLoadStatus);
  return loadStatus === 'loaded' ? (
    children
  ) : (
    <ListenerLoadState
      subject="your links"
      hasFailed={loadStatus === 'failed'}
      failureHint="Links you created earlier may still be active."
    />
  );
}
