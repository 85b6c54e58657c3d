import type { ReactElement } from 'react';

import { LINK_ENDED_MESSAGE } from '../../domain/shareLinks/shareLink';
import { EmptyState } from '../../src/components/common/EmptyState';
import { MessagePage } from './MessagePage';

export function EndedPage(): ReactElement {
  return (
    <MessagePage>
      <EmptyState
        icon="link-off"
        tone="neutral"
        title={LINK_ENDED_MESSAGE}
        message="That doesn’t mean the trip is over. Ask the person who sent it for a new link."
      />
    </MessagePage>
  );
}
