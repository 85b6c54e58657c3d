import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useSafetyAlert } from '../../hooks/useSafetyAlert';
import { AppText, Button, SheetPanel } from '../common';
import { CardCloseButton } from '../map/CardCloseButton';
import { AlertHeading } from './AlertHeading';
import { AlertSourceLabel } from './AlertSourceLabel';

interface AlertMapCardProps {
  alertId: string;
  /** Also called when the alert ends. */
  onClose: () => void;
}

export function AlertMapCard({ alertId, onClose }: AlertMapCardProps): ReactElement | null {
  const navigation = useNavigation();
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
    <SheetPanel hasBottomInset={false} onClose={onClose}>
      <AlertHeading alert={alert} trailing={<CardCloseButton onPress={onClose} />} />
      {alert.summary !== '' && <AppText numberOfLines={3}>{alert.summary}</AppText>}
      <AlertSourceLabel alert={alert} />
      <Button
        label="Details"
        variant="tonal"
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      />
    </SheetPanel>
  );
}
