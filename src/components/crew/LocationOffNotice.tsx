import type { ReactElement } from 'react';

import { PermissionNotice } from '../common';

export function LocationOffNotice(): ReactElement {
  return <PermissionNotice name="location" consequence="This phone isn’t sharing your position." />;
}
