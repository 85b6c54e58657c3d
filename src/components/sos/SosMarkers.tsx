import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectActiveIncomingAlerts } from '../../store/slices/incomingSosSlice';
import { SosMarker } from './SosMarker';

/** One marker for each active incoming SOS. They never cluster. */
export function SosMarkers(): ReactElement {
  const navigation = useNavigation();
  const alerts = useAppSelector(selectActiveIncomingAlerts);
  return (
    <>
      {alerts.map(alert => (
        <SosMarker
          key={alert.id}
          alert={alert}
          onPress={() => navigation.navigate('IncomingSos', { alertId: alert.id })}
        />
      ))}
    </>
  );
}
