import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { listCurrentAlerts, type SafetyAlert } from '../../domain/alerts/safetyAlert';
import { useAppSelector } from '../store/hooks';
import { selectLocalAlerts } from '../store/slices/alertsSelectors';
import { useAlertClock } from './useAlertClock';

/** Returns the valid alerts for the user's position, most severe first. */
export function useLocalAlerts(): SafetyAlert[] {
  const now = useAlertClock();
  const alerts = useAppSelector(selectLocalAlerts, shallowEqual);
  return useMemo(() => listCurrentAlerts(alerts, now), [alerts, now]);
}
