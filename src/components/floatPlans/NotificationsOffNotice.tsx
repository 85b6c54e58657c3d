import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enablePermission, selectPermissions } from '../../store/slices/deviceSlice';
import { Button, Notice } from '../common';

/** Renders nothing while the phone can show an open plan's reminders. */
export function NotificationsOffNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPermissions).notifications;
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are off."
      message="This phone can’t alert you about this plan."
      action={
        <Button
          label="Turn on"
          variant="outline"
          isCompact
          onPress={() => dispatch(enablePermission('notifications'))}
        />
      }
    />
  );
}
