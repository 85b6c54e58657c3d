import type { ReactElement } from 'react';

import type { PermissionName } from '../../services/permissions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enablePermission, selectPermissions } from '../../store/slices/deviceSlice';
import { Button, ListRow, type IconName } from '../common';

interface PermissionRowProps {
  name: PermissionName;
  icon: IconName;
  title: string;
  /** What the user loses without the permission. */
  consequence: string;
}

export function PermissionRow({
  name,
  icon,
  title,
  consequence,
}: PermissionRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPermissions)[name];
  if (status === 'granted') {
    return <ListRow icon={icon} title={title} subtitle="Allowed" />;
  }
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      subtitle={`Off. ${consequence}`}
      trailing={
        <Button
          label="Turn on"
          accessibilityLabel={`Turn on ${title.toLowerCase()}`}
          variant="tonal"
          isCompact
          onPress={() => dispatch(enablePermission(name))}
        />
      }
    />
  );
}
