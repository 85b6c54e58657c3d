import type { PlanStatus } from '../../../domain/floatPlans/status';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

export interface PlanStatusStyle {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const PLAN_STATUS_STYLES: Record<PlanStatus, PlanStatusStyle> = {
  overdue: { label: 'Overdue', icon: 'warning', tone: 'danger' },
  unconfirmed: { label: 'Past due', icon: 'schedule', tone: 'warning' },
  late: { label: 'Running late', icon: 'schedule', tone: 'warning' },
  dueSoon: { label: 'Due soon', icon: 'schedule', tone: 'warning' },
  active: { label: 'Active', icon: 'schedule', tone: 'primary' },
  draft: { label: 'Draft', icon: 'edit-note', tone: 'neutral' },
  returned: { label: 'Returned', icon: 'check-circle', tone: 'success' },
  cancelled: { label: 'Canceled', icon: 'block', tone: 'neutral' },
};

/** For a plan with a change that the server has not confirmed. */
export const PENDING_STYLE: PlanStatusStyle = {
  label: 'Not sent yet',
  icon: 'cloud-off',
  tone: 'warning',
};
