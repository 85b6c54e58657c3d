import type { ReactElement } from 'react';

import { Screen } from '../../components/common';

export function MapScreen(): ReactElement {
  return (
    <Screen title="Map" isTab>
      {null}
    </Screen>
  );
}
