import type { ReactElement } from 'react';

import type { AlertSource, SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { useAppSelector } from '../../store/hooks';
import { selectOwnReportState, type OwnReportState } from '../../store/slices/alertsSelectors';
import { AppText } from '../common';

const LABELS: Record<AlertSource | OwnReportState, string> = {
  weather: 'National Weather Service',
  hazard_report: 'Reported by a boater',
  published: 'Reported by you',
  sending: 'Not sent yet. Only you can see it.',
  withdrawing: 'Not withdrawn yet. Others may still see it.',
};

interface AlertSourceLabelProps {
  alert: SafetyAlert;
}

export function AlertSourceLabel({ alert }: AlertSourceLabelProps): ReactElement {
  const reportState = useAppSelector(state => selectOwnReportState(state, alert.id));
  const isPending = reportState === 'sending' || reportState === 'withdrawing';
  return (
    <AppText
      variant="caption"
      color={isPending ? 'onWarningContainer' : 'textSecondary'}
      isBold={isPending}
    >
      {LABELS[reportState ?? alert.source]}
    </AppText>
  );
}
