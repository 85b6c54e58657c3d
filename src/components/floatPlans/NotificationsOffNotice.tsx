import type { ReactElement } from 'react';

import { PermissionNotice } from '../common';

export function NotificationsOffNotice(): ReactElement {
  return (
    <PermissionNotice
      name="notifications"
      consequence="This phone can’t alert you about this plan."
    />
  );
}
