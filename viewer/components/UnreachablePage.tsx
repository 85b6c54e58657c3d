import type { ReactElement } from 'react';

import { EmptyState } from '../../src/components/common/EmptyState';
import { MessagePage } from './MessagePage';

interface UnreachablePageProps {
  refusalMessage: string | null;
}

export function UnreachablePage({ refusalMessage }: UnreachablePageProps): ReactElement {
  const cause = refusalMessage ?? 'Can’t reach Sternlight. Check your connection.';
  return (
    <MessagePage>
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Reconnecting…"
        message={`${cause} This page keeps trying.`}
      />
    </MessagePage>
  );
}
