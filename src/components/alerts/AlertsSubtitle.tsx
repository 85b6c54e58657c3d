import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { AlertsStatus } from '../../../domain/alerts/alertsStatus';
import { formatAge } from '../../../domain/format/time';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppSelector } from '../../store/hooks';
import { useAreaNameQuery } from '../../store/queries/areaNameQuery';
import { selectAreaCoordinates, selectWeatherCheckedAt } from '../../store/slices/alertsSelectors';
import { AppText } from '../common';

interface AlertsSubtitleProps {
  status: AlertsStatus;
}

/** Example: `San Francisco Bay · checked 1 min ago`. */
export function AlertsSubtitle({ status }: AlertsSubtitleProps): ReactElement | null {
  const now = useAlertClock();
  const isFocused = useIsFocused();
  const coordinates = useAppSelector(selectAreaCoordinates);
  const checkedAt = useAppSelector(selectWeatherCheckedAt);
  const { currentData: areaName } = useAreaNameQuery(
    isFocused && coordinates ? coordinates : skipToken,
  );

  const checkText =
    status === 'current' && checkedAt !== null && `checked ${formatAge(checkedAt, now)}`;
  const text = upperFirst(compact([areaName, checkText]).join(' · '));
  return text === '' ? null : (
    <AppText variant="detail" color="textSecondary">
      {text}
    </AppText>
  );
}
