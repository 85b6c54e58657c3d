import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { enablePermission } from '../../store/slices/deviceSlice';
import { Button, Notice } from '../common';

export function LocationOffNotice(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Notice
      icon="location-off"
      title="Location is off."
      message="This phone isn’t sharing your position."
      action={
        <Button
          label="Turn on"
          accessibilityLabel="Turn on location"
          variant="outline"
          isCompact
          onPress={() => dispatch(enablePermission('location'))}
        />
      }
    />
  );
}
