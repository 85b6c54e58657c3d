import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { AlertsStatus } from '../../../domain/alerts/alertsStatus';
import { formatAge } from '../../../domain/format/time';
import { roundCoordinates } from '../../../domain/geo/roundCoordinates';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppSelector } from '../../store/hooks';
import { useLookUpPlaceNameQuery } from '../../store/placeQueries';
import { selectAreaCoordinates, selectWeatherCheckedAt } from '../../store/slices/alertsSelectors';
import { AppText } from '../common';

/** About 1 km, so that a moving boat seldom repeats the lookup. */
const LOOKUP_DECIMAL_PLACES = 2;

interface AlertsSubtitleProps {
  status: AlertsStatus;
}

/** Example: `San Francisco Bay · checked 1 min ago`. */
export function AlertsSubtitle({ status }: AlertsSubtitleProps): ReactElement | null {
  const now = useAlertClock();
  const isFocused = useIsFocused();
  const coordinates = useAppSelector(selectAreaCoordinates);
  const checkedAt = useAppSelector(selectWeatherCheckedAt);
  const { currentData: areaName } = useLookUpPlaceNameQuery(
    isFocused && coordinates ? roundCoordinates(coordinates, LOOKUP_DECIMAL_PLACES) : skipToken,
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
