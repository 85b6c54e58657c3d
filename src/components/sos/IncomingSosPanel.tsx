import type { ReactElement } from 'react';

import type { SosAlert } from '../../../domain/sos/sosAlert';
import { describeSosEnd } from '../../../domain/sos/sosMessages';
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
      {alert.state !== 'resolved' && (
        <BoatPhoto url={alert.boatPhotoUrl} boatName={alert.boatName} />
      )}
    </SheetPanel>
  );
}
