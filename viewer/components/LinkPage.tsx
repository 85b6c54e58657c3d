import type { ReactElement } from 'react';

import { LoadingState } from '../../src/components/common/LoadingState';
import type { LinkState } from '../pollLink';
import { EndedPage } from './EndedPage';
import { MessagePage } from './MessagePage';
import { TripPage } from './TripPage';
import { UnreachablePage } from './UnreachablePage';

interface LinkPageProps {
  state: LinkState;
}

export function LinkPage({ state }: LinkPageProps): ReactElement {
  switch (state.status) {
    case 'loading':
      return (
        <MessagePage>
          <LoadingState message="Loading the trip…" />
        </MessagePage>
      );
    case 'unreachable':
      return <UnreachablePage refusalMessage={state.refusalMessage} />;
    case 'ended':
      return <EndedPage />;
    case 'connected':
    case 'reconnecting':
      return <TripPage state={state} />;
  }
}
