import type { ReactElement } from 'react';

import { ListRow } from '../common';

interface WatcherBenefitsProps {
  firstName: string;
}

/** What a user on the free plan can receive from a crew member. */
export function WatcherBenefits({ firstName }: WatcherBenefitsProps): ReactElement {
  return (
    <>
      <ListRow
        icon="share-location"
        title="Live position"
        subtitle={`On your map while ${firstName} shares it`}
      />
      <ListRow icon="schedule" title="Overdue alerts" subtitle="If you’re on their float plan" />
      <ListRow icon="sos" title="Private SOS" subtitle="If you’re their trusted contact" />
    </>
  );
}
