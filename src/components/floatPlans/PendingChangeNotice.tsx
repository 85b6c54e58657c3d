import type { ReactElement } from 'react';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { formatZonedTime } from '../../../domain/floatPlans/zonedTime';
import { useAppSelector } from '../../store/hooks';
import {
  selectPendingClosedState,
  selectPendingReturnAt,
} from '../../store/slices/floatPlansSlice';
import { Notice } from '../common';

const CLOSE_DESCRIPTIONS = { returned: 'Your return', cancelled: 'Your cancellation' };

interface PendingChangeNoticeProps {
  plan: FloatPlan;
  now: number;
}

/** Warns about a queued change. Renders nothing when the server has confirmed every change. */
export function PendingChangeNotice({ plan, now }: PendingChangeNoticeProps): ReactElement | null {
  const closedState = useAppSelector(state => selectPendingClosedState(state, plan.id));
  const returnAt = useAppSelector(state => selectPendingReturnAt(state, plan.id));
  const extension =
    returnAt === null ? null : `Your new time, ${formatZonedTime(returnAt, plan.timeZone, now)},`;
  const change = closedState === null ? extension : CLOSE_DESCRIPTIONS[closedState];
  if (change === null) {
    return null;
  }
  return (
    <Notice
      icon="cloud-off"
      title={`${change} is waiting to send.`}
      message="Your contacts may still be alerted. Keep Sternlight open, or reach them another way."
    />
  );
}
