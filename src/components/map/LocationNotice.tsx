import type { ReactElement } from 'react';

import { formatAge } from '../../../domain/format/time';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enablePermission, selectPermissions } from '../../store/slices/deviceSlice';
import { shadows } from '../../theme';
import { Button, Notice } from '../common';
import { useOwnFix } from './useOwnFix';

/** Says why the user's own boat is missing from the map, or out of date. */
export function LocationNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPermissions).location;
  const { fix, isCurrent, now } = useOwnFix();

  if (permission === undefined || isCurrent) {
    return null;
  }
  if (permission !== 'granted') {
    return (
      <Notice
        icon="location-off"
        title="Location is off."
        message="Crew and nearby boaters can't see you."
        action={
          <Button
            label="Turn on"
            isCompact
            onPress={() => dispatch(enablePermission('location'))}
          />
        }
        style={shadows.floating}
      />
    );
  }
  return (
    <Notice
      tone={fix ? 'warning' : 'primary'}
      icon="location-searching"
      title="Waiting for GPS."
      message={
        fix
          ? `Your last position is from ${formatAge(fix.recordedAt, now)}.`
          : 'A clear view of the sky helps.'
      }
      style={shadows.floating}
    />
  );
}
