import type { ReactElement } from 'react';

import { Screen } from '../../components/common';

export function CrewScreen(): ReactElement {
  return (
    <Screen title="Crew" isTab>
      {null}
    </Screen>
  );
}
