import type { AlertsStatus } from '../../../domain/alerts/alertsStatus';
import { formatAge } from '../../../domain/format/time';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppSelector } from '../../store/hooks';
import { selectAlertsSyncedAt, selectWeatherCheckedAt } from '../../store/slices/alertsSelectors';
import { selectIsLocationDenied } from '../../store/slices/locationSlice';
import type { IconName } from '../common';

const RADIO_ADVICE = 'Listen to the forecast on your VHF radio.';

interface StatusMessage {
  icon: IconName;
  title: string;
  message: string;
}

/** Returns why the list of alerts may be incomplete, or null when it is whole or still loading. */
export function useStatusMessage(status: AlertsStatus): StatusMessage | null {
  const now = useAlertClock();
  const syncedAt = useAppSelector(selectAlertsSyncedAt);
  const weatherCheckedAt = useAppSelector(selectWeatherCheckedAt);
  const isLocationDenied = useAppSelector(selectIsLocationDenied);

  function formatLastCheck(checkedAt: number | null): string {
    return checkedAt === null ? 'Not checked yet.' : `Last checked ${formatAge(checkedAt, now)}.`;
  }

  switch (status) {
    case 'noPosition':
      return isLocationDenied
        ? {
            icon: 'location-off',
            title: 'Location is off.',
            message: 'Sternlight needs your position to find the alerts for your area.',
          }
        : {
            icon: 'location-searching',
            title: 'Waiting for GPS.',
            message: 'Alerts for your area appear once your phone has a position.',
          };
    case 'offline':
      return {
        icon: 'cloud-off',
        title: 'Can’t check for alerts.',
        message: `${formatLastCheck(syncedAt)} ${RADIO_ADVICE}`,
      };
    case 'weatherUnavailable':
      return {
        icon: 'cloud-off',
        title: 'Weather is unavailable.',
        message: `${formatLastCheck(weatherCheckedAt)} ${RADIO_ADVICE}`,
      };
    case 'weatherIncomplete':
      return {
        icon: 'sync-problem',
        title: 'Some weather alerts may be missing.',
        message: `${formatLastCheck(weatherCheckedAt)} ${RADIO_ADVICE}`,
      };
    case 'oldPosition':
      return {
        icon: 'location-searching',
        title: 'Waiting for GPS.',
        message: 'Only your last known position has been checked for alerts.',
      };
    case 'loading':
    case 'current':
      return null;
  }
}
