import type { ReactElement } from 'react';

import type { SosAlert } from '../../../domain/sos/sosAlert';
import { describeSosEnd } from '../../../domain/sos/sosMessages';
import { useAppSelector } from '../../store/hooks';
import { selectIsTrustedRecipient } from '../../store/slices/incomingSosSlice';
import { BoatPhoto, Button, ButtonRow, Notice, SheetPanel } from '../common';
import { EmergencyCallButton } from './EmergencyCallButton';
import { IncomingSosActions } from './IncomingSosActions';
import { getIncomingSosAppearance } from './incomingSosAppearance';
import { IncomingSosDetails } from './IncomingSosDetails';
import { IncomingSosHeader } from './IncomingSosHeader';

interface IncomingSosPanelProps {
  alert: SosAlert;
  onClose: () => void;
}

export function IncomingSosPanel({ alert, onClose }: IncomingSosPanelProps): ReactElement {
  const isTrustedContact = useAppSelector(state => selectIsTrustedRecipient(state, alert.id));
  const { tone, icon } = getIncomingSosAppearance(alert);
  const isActive = alert.state === 'active';
  const footer = isActive ? (
    <IncomingSosActions alert={alert} />
  ) : (
    <ButtonRow>
      {alert.state === 'expired' && <EmergencyCallButton />}
      <Button label="Done" variant="tonal" onPress={onClose} />
    </ButtonRow>
  );

  return (
    <SheetPanel onClose={onClose} footer={footer}>
      <IncomingSosHeader alert={alert} onClose={onClose} />
      {!isActive && <Notice tone={tone} icon={icon} message={describeSosEnd(alert).body} />}
      {alert.state !== 'resolved' && <IncomingSosDetails alert={alert} />}
      {/* A trusted contact is often ashore, with no VHF radio. */}
      {isActive && isTrustedContact && (
        <Notice
          title="The coast guard has not been alerted."
          message="Call if a life may be in danger."
          action={<EmergencyCallButton isCompact />}
        />
      )}
      {alert.state !== 'resolved' && (
        <BoatPhoto url={alert.boatPhotoUrl} boatName={alert.boatName} />
      )}
    </SheetPanel>
  );
}
