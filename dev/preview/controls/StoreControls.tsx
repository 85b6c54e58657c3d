import type { ReactElement } from 'react';

import type { FakeBilling } from '../../fakes/fakeBilling';

interface StoreControlsProps {
  billing: FakeBilling;
}

export function StoreControls(_props: StoreControlsProps): ReactElement | null {
  return null;
}
