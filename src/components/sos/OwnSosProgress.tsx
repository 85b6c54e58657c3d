import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { getOwnSosStatus, type OwnSos } from '../../../domain/sos/ownSos';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common';
import { MakePublicSheet } from './MakePublicSheet';
import { OwnSosNotice } from './OwnSosNotice';
import { SosReachCard } from './SosReachCard';

interface OwnSosProgressProps {
  sos: OwnSos;
}

/** The delivery state of this device's SOS, and the step that would reach more people. */
export function OwnSosProgress({ sos }: OwnSosProgressProps): ReactElement {
  const navigation = useNavigation();
  const status = getOwnSosStatus(sos, useNow());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const notice = <OwnSosNotice status={status} refusalMessage={sos.refusalMessage} />;

  if (status === 'expired') {
    return (
      <>
        {notice}
        <Button
          label="Send a new SOS"
          variant="danger"
          onPress={() => navigation.navigate('SendSos')}
        />
      </>
    );
  }
  return (
    <>
      {notice}
      {sos.delivery && <SosReachCard alert={sos.delivery.alert} />}
      {sos.request.kind === 'private' && (
        <Button
          label="Make it public"
          icon="cell-tower"
          variant={sos.refusalMessage === null ? 'dangerOutline' : 'danger'}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <MakePublicSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
