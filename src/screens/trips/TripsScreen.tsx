import type { ReactElement } from 'react';

import { Screen } from '../../components/common';

export function TripsScreen(): ReactElement {
  return (
    <Screen title="Trips" isTab>
      {null}
    </Screen>
  );
}
