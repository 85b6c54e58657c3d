import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AlertCard } from '../../components/alerts/AlertCard';
import {
  AlertFilterChips,
  filterAlerts,
  type AlertFilter,
} from '../../components/alerts/AlertFilterChips';
import { AlertsEmptyState } from '../../components/alerts/AlertsEmptyState';
import { AlertsSubtitle } from '../../components/alerts/AlertsSubtitle';
import { ConditionsCard } from '../../components/alerts/ConditionsCard';
import { useStatusMessage } from '../../components/alerts/useStatusMessage';
import { Button, Notice, Screen, screenContentStyle } from '../../components/common';
import { OverduePlanCards } from '../../components/floatPlans/OverduePlanCards';
import { IncomingSosCards } from '../../components/sos/IncomingSosCards';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useLocalAlerts } from '../../hooks/useLocalAlerts';
import { useAppSelector } from '../../store/hooks';
import { selectAlertsStatus } from '../../store/slices/alertsSelectors';
import { spacing } from '../../theme';

export function AlertsScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useAlertClock();
  const status = useAppSelector(state => selectAlertsStatus(state, now));
  const statusMessage = useStatusMessage(status);
  const alerts = useLocalAlerts();
  const [chosenFilter, setChosenFilter] = useState<AlertFilter>('all');
  const hasAlerts = alerts.length > 0;
  const filter = hasAlerts ? chosenFilter : 'all';

  return (
    <Screen
      title="Alerts"
      isTab
      isScrollable={false}
      actions={
        <Button
          label="Report hazard"
          icon="add"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('ReportHazard')}
        />
      }
    >
      <FlatList
        data={filterAlerts(alerts, filter)}
        renderItem={({ item }) => <AlertCard alert={item} />}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <AlertsSubtitle status={status} />
            <View style={styles.cards}>
              <IncomingSosCards />
              <OverduePlanCards />
              {hasAlerts && statusMessage && <Notice {...statusMessage} />}
              <ConditionsCard status={status} />
            </View>
            {hasAlerts && (
              <AlertFilterChips alerts={alerts} filter={filter} onChange={setChosenFilter} />
            )}
          </View>
        }
        ListEmptyComponent={<AlertsEmptyState status={status} filter={filter} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.xs },
  cards: { gap: spacing.md },
});
