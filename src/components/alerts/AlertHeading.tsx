import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAlertSubtitle } from '../../../domain/alerts/alertText';
import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppSelector } from '../../store/hooks';
import { selectLatestFix } from '../../store/slices/locationSlice';
import { spacing } from '../../theme';
import { ListRow } from '../common';
import { getAlertIcon, SEVERITY_TONES } from './alertAppearance';

interface AlertHeadingProps {
  alert: SafetyAlert;
}

export function AlertHeading({ alert }: AlertHeadingProps): ReactElement {
  const now = useAlertClock();
  const subtitle = useAppSelector(state => formatAlertSubtitle(alert, selectLatestFix(state), now));
  return (
    <View style={styles.heading}>
      <ListRow
        icon={getAlertIcon(alert)}
        tone={SEVERITY_TONES[alert.severity]}
        title={alert.title}
        subtitle={subtitle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own vertical padding.
  heading: { marginVertical: -spacing.sm },
});
