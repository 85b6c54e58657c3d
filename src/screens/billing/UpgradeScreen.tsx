import type { ReactElement } from 'react';

import { Screen } from '../../components/common';

export function UpgradeScreen(): ReactElement {
  return <Screen title="Sternlight Plus">{null}</Screen>;
}
