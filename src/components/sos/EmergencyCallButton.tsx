import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEmergencyNumber } from '../../../domain/sos/emergencyNumbers';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { spacing } from '../../theme';
import { AppText, Button } from '../common';

interface EmergencyCallButtonProps {
  /** Shows only the number. */
  isCompact?: boolean;
}

/** Dials the emergency number of the device's region. */
export function EmergencyCallButton({ isCompact = false }: EmergencyCallButtonProps): ReactElement {
  const { device } = useServices();
  const emergencyNumber = getEmergencyNumber(device.getCountryCode());
  const label = `Call ${emergencyNumber}`;
  const { runAction: dialNumber, errorMessage } = useAsyncAction(() =>
    device.openUrl(`tel:${emergencyNumber}`),
  );

  return (
    <View style={styles.container}>
      <Button
        variant="danger"
        icon="call"
        label={isCompact ? emergencyNumber : label}
        accessibilityLabel={label}
        isCompact={isCompact}
        onPress={dialNumber}
      />
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" color="onDangerContainer" isCentered>
          {`This device can’t call.\nDial ${emergencyNumber} on a phone.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
