import type { ReactElement } from 'react';

import type { AlertsStatus } from '../../../domain/alerts/alertsStatus';
import { useAlertBadgeCount } from '../../hooks/useAlertBadgeCount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enablePermission } from '../../store/slices/deviceSlice';
import { selectIsLocationDenied } from '../../store/slices/locationSlice';
import { Button, EmptyState, LoadingState } from '../common';
import type { AlertFilter } from './AlertFilterChips';
import { useStatusMessage } from './useStatusMessage';

const EMPTY_TEXTS: Record<AlertFilter, { title: string; message: string }> = {
  all: {
    title: 'No alerts nearby.',
    message: 'Hazard reports and weather alerts appear here. Weather covers US waters only.',
  },
  weather: { title: 'No weather alerts nearby.', message: 'Weather alerts cover US waters only.' },
  hazard_report: {
    title: 'No hazards reported nearby.',
    message: 'See something in the water? Report it to warn boaters within 5 miles.',
  },
};

interface AlertsEmptyStateProps {
  status: AlertsStatus;
  filter: AlertFilter;
}

/** Says that there are no alerts only when that is known. */
export function AlertsEmptyState({ status, filter }: AlertsEmptyStateProps): ReactElement {
  const dispatch = useAppDispatch();
  const statusMessage = useStatusMessage(status);
  const isLocationDenied = useAppSelector(selectIsLocationDenied);
  const hasOtherCards = useAlertBadgeCount() > 0;

  if (status === 'loading') {
    return <LoadingState message="Checking for alerts…" />;
  }
  if (statusMessage) {
    return (
      <EmptyState {...statusMessage} tone="warning">
        {isLocationDenied && (
          <Button label="Turn on location" onPress={() => dispatch(enablePermission('location'))} />
        )}
      </EmptyState>
    );
  }
  if (hasOtherCards && filter === 'all') {
    return (
      <EmptyState
        icon="notifications-none"
        tone="neutral"
        title="No weather or hazard alerts."
        message={EMPTY_TEXTS.weather.message}
      />
    );
  }
  return <EmptyState icon="notifications-none" {...EMPTY_TEXTS[filter]} />;
}
