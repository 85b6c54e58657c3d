import type { ReactElement } from 'react';

import { getFirstName } from '../../../domain/format/text';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { getSosPosition, type SosAlert } from '../../../domain/sos/sosAlert';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { acknowledgeSos, selectAckStatus } from '../../store/slices/incomingSosSlice';
import { mapFocusRequested } from '../../store/slices/mapSlice';
import { AppText, Button, ButtonRow } from '../common';

const ACK_BUTTONS = {
  none: { label: 'Acknowledge', variant: 'danger' },
  pending: { label: 'Sending…', icon: 'schedule', variant: 'outline', isDisabled: true },
  sent: {
    label: 'Sent',
    accessibilityLabel: 'Acknowledged',
    icon: 'done-all',
    variant: 'outline',
    isDisabled: true,
  },
} as const;

interface IncomingSosActionsProps {
  alert: SosAlert;
}

export function IncomingSosActions({ alert }: IncomingSosActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const ackStatus = useAppSelector(state => selectAckStatus(state, alert.id));
  const position = getSosPosition(alert);
  const hints = {
    none: 'Can’t help safely? Relay it on VHF 16.',
    pending: 'Your acknowledgment is not sent yet. Still trying.',
    sent: `Sent to ${getFirstName(alert.displayName)}. Relay the SOS on VHF 16.`,
  };

  function showOnMap(coordinates: Coordinates): void {
    dispatch(mapFocusRequested([coordinates]));
    openTab('Map');
  }

  return (
    <>
      <ButtonRow>
        {position && (
          <Button
            label="Navigate"
            icon="near-me"
            variant="tonal"
            onPress={() => showOnMap(position)}
          />
        )}
        <Button {...ACK_BUTTONS[ackStatus]} onPress={() => dispatch(acknowledgeSos(alert.id))} />
      </ButtonRow>
      <AppText aria-live="polite" variant="detail" color="textSecondary" isCentered>
        {hints[ackStatus]}
      </AppText>
    </>
  );
}
