import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useAppSelector } from '../../store/hooks';
import { selectPermissions } from '../../store/slices/deviceSlice';
import { CardList, ListRow } from '../common';
import { PermissionRow } from './PermissionRow';

const BACKGROUND_SUBTITLES = {
  granted: 'Allowed',
  requestable: 'Asked when you start a background trip',
  blocked: 'Off. Choose “Always” in system settings.',
};

export function PermissionsCard(): ReactElement {
  const { permissions } = useServices();
  const { backgroundLocation = 'requestable' } = useAppSelector(selectPermissions);
  const hasPlus = useHasPlus();
  return (
    <CardList>
      <PermissionRow
        name="location"
        icon="my-location"
        title="Precise location"
        consequence="You can’t send an SOS or share your position."
      />
      <PermissionRow
        name="notifications"
        icon="notifications"
        title="Notifications"
        consequence="You may miss an SOS or a warning."
      />
      {hasPlus && (
        <ListRow
          icon="route"
          title="Background location"
          subtitle={BACKGROUND_SUBTITLES[backgroundLocation]}
          onPress={backgroundLocation === 'blocked' ? () => permissions.openSettings() : undefined}
        />
      )}
    </CardList>
  );
}
