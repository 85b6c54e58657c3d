import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enablePermission, selectPermissions } from '../../store/slices/deviceSlice';
import { Button } from './Button';
import { Notice } from './Notice';

const HEADINGS = {
  location: { icon: 'location-off', title: 'Location is off.' },
  notifications: { icon: 'notifications-off', title: 'Notifications are off.' },
} as const;

interface PermissionNoticeProps {
  name: keyof typeof HEADINGS;
  /** What the user loses without the permission. */
  consequence: string;
}

/** Offers to turn a permission on. Renders nothing while it is granted or not checked yet. */
export function PermissionNotice({
  name,
  consequence,
}: PermissionNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPermissions)[name];
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Notice
      {...HEADINGS[name]}
      message={consequence}
      action={
        <Button
          label="Turn on"
          accessibilityLabel={`Turn on ${name}`}
          variant="outline"
          isCompact
          onPress={() => dispatch(enablePermission(name))}
        />
      }
    />
  );
}
