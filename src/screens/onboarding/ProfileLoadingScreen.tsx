import type { ReactElement } from 'react';

import { Screen } from '../../components/common';

export function ProfileLoadingScreen(): ReactElement {
  return (
    <Screen title="ProfileLoading" isTab>
      {null}
    </Screen>
  );
}
