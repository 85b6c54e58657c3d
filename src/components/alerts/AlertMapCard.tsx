import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { formatAlertSubtitle } from '../../../domain/alerts/alertText';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useSafetyAlert } from '../../hooks/useSafetyAlert';
import { useAppSelector } from '../../store/hooks';
import { selectLatestFix } from '../../store/slices/locationSlice';
import { sizes } from '../../theme';
import { AppText, Button, IconTile, SheetPanel } from '../common';
import { MapCardHeader } from '../map/MapCardHeader';
import { getAlertIcon, SEVERITY_TONES } from './alertAppearance';
import { AlertSourceLabel } from './AlertSourceLabel';

interface AlertMapCardProps {
  alertId: string;
  /** Also called when the alert ends. */
  onClose: () => void;
}

export function AlertMapCard({ alertId, onClose }: AlertMapCardProps): ReactElement | null {
  const navigation = useNavigation();
  const now = useAlertClock();
  const fix = useAppSelector(selectLatestFix);
  const alert = useSafetyAlert(alertId);

  useEffect(() => {
    if (alert === null) {
      onClose();
    }
  }, [alert, onClose]);

  if (alert === null) {
    return null;
  }
  return (
    <SheetPanel
      hasBottomInset={false}
      onClose={onClose}
      footer={
        <Button
          label="Details"
          variant="tonal"
          onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
        />
      }
    >
      <MapCardHeader
        leading={
          <IconTile
            icon={getAlertIcon(alert)}
            tone={SEVERITY_TONES[alert.severity]}
            size={sizes.control}
          />
        }
        title={alert.title}
        subtitle={formatAlertSubtitle(alert, fix, now)}
        onClose={onClose}
      />
      {alert.summary !== '' && <AppText numberOfLines={3}>{alert.summary}</AppText>}
      <AlertSourceLabel alert={alert} />
    </SheetPanel>
  );
}
