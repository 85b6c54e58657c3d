import type { ReactElement } from 'react';

import { AlertActions } from '../../components/alerts/AlertActions';
import { SEVERITY_TONES } from '../../components/alerts/alertAppearance';
import { AlertDetailMap } from '../../components/alerts/AlertDetailMap';
import { AlertFacts } from '../../components/alerts/AlertFacts';
import { AlertHeading } from '../../components/alerts/AlertHeading';
import { AlertSourceLabel } from '../../components/alerts/AlertSourceLabel';
import { AppText, Button, Card, EmptyState, Notice, Screen } from '../../components/common';
import { useSafetyAlert } from '../../hooks/useSafetyAlert';
import type { RootScreenProps } from '../../navigation/types';
import { useOpenTab } from '../../navigation/useOpenTab';

export function AlertDetailScreen({ route }: RootScreenProps<'AlertDetail'>): ReactElement {
  const openTab = useOpenTab();
  const alert = useSafetyAlert(route.params.alertId);

  if (alert === null) {
    return (
      <Screen title="Alert">
        <EmptyState
          icon="notifications-off"
          tone="neutral"
          title="This alert is no longer listed"
          message="It has ended, or you have left its area."
        >
          <Button label="See current alerts" onPress={() => openTab('Alerts')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={alert.source === 'weather' ? 'Weather alert' : 'Hazard report'}>
      <Card>
        <AlertHeading alert={alert} />
        {alert.summary !== '' && <AppText>{alert.summary}</AppText>}
        {alert.instruction !== null && (
          <Notice tone={SEVERITY_TONES[alert.severity]} message={alert.instruction} />
        )}
        <AlertSourceLabel alert={alert} />
      </Card>
      <AlertDetailMap alert={alert} />
      <AlertActions alert={alert} />
      <AlertFacts alert={alert} />
    </Screen>
  );
}
