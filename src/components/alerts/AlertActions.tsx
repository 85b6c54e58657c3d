import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { listAlertPoints, type SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAreaCoordinates, selectOwnReportState } from '../../store/slices/alertsSelectors';
import { withdrawHazard } from '../../store/slices/alertsSlice';
import { mapFocusRequested, overlayToggled } from '../../store/slices/mapSlice';
import { Button, ButtonRow } from '../common';

interface AlertActionsProps {
  alert: SafetyAlert;
}

export function AlertActions({ alert }: AlertActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const requestConfirmation = useConfirm();
  const ownCoordinates = useAppSelector(selectAreaCoordinates);
  const reportState = useAppSelector(state => selectOwnReportState(state, alert.id));

  function showOnMap(): void {
    dispatch(
      overlayToggled({ overlay: alert.source === 'weather' ? 'weather' : 'hazards', isOn: true }),
    );
    dispatch(mapFocusRequested(listAlertPoints(alert, ownCoordinates)));
    openTab('Map');
  }

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw this report?',
      message: 'Other boaters will no longer be warned about it.',
      confirmLabel: 'Withdraw report',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(withdrawHazard(alert.id));
      navigation.goBack();
    }
  }

  return (
    <ButtonRow>
      {(reportState === 'sending' || reportState === 'published') && (
        <Button label="Withdraw" variant="dangerOutline" onPress={confirmWithdrawal} />
      )}
      <Button label="Show on map" icon="map" variant="tonal" onPress={showOnMap} />
    </ButtonRow>
  );
}
