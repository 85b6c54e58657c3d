import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import { AppText, Card, Touchable } from '../common';
import { SEVERITY_TONES } from './alertAppearance';
import { AlertHeading } from './AlertHeading';
import { AlertSourceLabel } from './AlertSourceLabel';

interface AlertCardProps {
  alert: SafetyAlert;
}

export function AlertCard({ alert }: AlertCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}>
      <Card style={[styles.card, { borderLeftColor: colors[SEVERITY_TONES[alert.severity]] }]}>
        <AlertHeading alert={alert} />
        {alert.summary !== '' && <AppText numberOfLines={3}>{alert.summary}</AppText>}
        <AlertSourceLabel alert={alert} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderLeftWidth: 4 },
});
