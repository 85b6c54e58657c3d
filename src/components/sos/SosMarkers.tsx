import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectActiveIncomingAlerts } from '../../store/slices/incomingSosSlice';
import { SosBearingLine } from './SosBearingLine';
import { SosMarker } from './SosMarker';

/** A marker and a bearing line for each active incoming SOS. They never cluster. */
export function SosMarkers(): ReactElement {
  const navigation = useNavigation();
  const alerts = useAppSelector(selectActiveIncomingAlerts);
  return (
    <>
      {alerts.map(alert => (
        <Fragment key={alert.id}>
          <SosBearingLine alert={alert} />
          <SosMarker
            alert={alert}
            onPress={() => navigation.navigate('IncomingSos', { alertId: alert.id })}
          />
        </Fragment>
      ))}
    </>
  );
}
