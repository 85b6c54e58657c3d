import type { ReactElement } from 'react';

import { getFirstName } from '../../../domain/format/text';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { getSosPosition, type SosAlert } from '../../../domain/sos/sosAlert';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  acknowledgeSos,
  selectAckStatus,
  selectIsTrustedRecipient,
} from '../../store/slices/incomingSosSlice';
import { mapFocusRequested } from '../../store/slices/mapSlice';
import { AppText, Button, ButtonRow, Notice } from '../common';
import { AckStatus } from './AckStatus';
import { EmergencyCallButton } from './EmergencyCallButton';

interface IncomingSosActionsProps {
  alert: SosAlert;
}

export function IncomingSosActions({ alert }: IncomingSosActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const ackStatus = useAppSelector(state => selectAckStatus(state, alert.id));
  const isTrustedContact = useAppSelector(state => selectIsTrustedRecipient(state, alert.id));
  const position = getSosPosition(alert);
  const hints = {
    none: 'Can’t help safely? Relay it on VHF 16.',
    pending: 'Still trying. Relay the SOS on VHF 16.',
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
        {ackStatus === 'none' ? (
          <Button
            label="Acknowledge"
            variant="danger"
            onPress={() => dispatch(acknowledgeSos(alert.id))}
          />
        ) : (
          <AckStatus status={ackStatus} />
        )}
      </ButtonRow>
      {/* A trusted contact is often ashore, with no VHF radio. */}
      {isTrustedContact ? (
        <Notice
          title="Coast guard not alerted."
          message="Call if a life may be in danger."
          action={<EmergencyCallButton isCompact />}
        />
      ) : (
        <AppText variant="detail" color="textSecondary" isCentered>
          {hints[ackStatus]}
        </AppText>
      )}
    </>
  );
}
