import type { ReactElement } from 'react';

import { EmptyState } from '../../src/components/common/EmptyState';
import { MessagePage } from './MessagePage';

export function UnreachablePage(): ReactElement {
  return (
    <MessagePage>
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Reconnecting…"
        message="Can’t reach Sternlight. Check your connection. This page keeps trying."
      />
    </MessagePage>
  );
}
