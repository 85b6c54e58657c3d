import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSosPosition } from '../../../domain/sos/sosAlert';
import { Screen } from '../../components/common';
import { IncomingSosMap } from '../../components/sos/IncomingSosMap';
import { IncomingSosPanel } from '../../components/sos/IncomingSosPanel';
import { MissingSosState } from '../../components/sos/MissingSosState';
import { NoSosPosition } from '../../components/sos/NoSosPosition';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  incomingSosDismissed,
  incomingSosOpened,
  selectIncomingAlert,
} from '../../store/slices/incomingSosSlice';

export function IncomingSosScreen({
  navigation,
  route,
}: RootScreenProps<'IncomingSos'>): ReactElement {
  const { alertId } = route.params;
  const dispatch = useAppDispatch();
  const alert = useAppSelector(state => selectIncomingAlert(state, alertId));
  const isLoaded = alert !== null;

  useEffect(() => {
    if (isLoaded) {
      dispatch(incomingSosOpened(alertId));
    }
  }, [dispatch, alertId, isLoaded]);

  function closeScreen(): void {
    dispatch(incomingSosDismissed(alertId));
    navigation.goBack();
  }

  if (!isLoaded) {
    return (
      <Screen title="Incoming SOS">
        <MissingSosState alertId={alertId} onClose={navigation.goBack} />
      </Screen>
    );
  }
  const position = getSosPosition(alert);
  return (
    <View style={styles.screen}>
      <View style={styles.mapArea}>
        {position ? <IncomingSosMap alert={alert} position={position} /> : <NoSosPosition />}
      </View>
      <IncomingSosPanel alert={alert} onClose={closeScreen} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  mapArea: { flex: 1, minHeight: '26%' },
});
