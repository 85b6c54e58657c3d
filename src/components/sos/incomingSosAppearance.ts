import type { SosAlert } from '../../../domain/sos/sosAlert';
import { describeSosEnd, SOS_KIND_LABELS } from '../../../domain/sos/sosMessages';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

interface IncomingSosAppearance {
  title: string;
  badgeLabel: string;
  tone: Tone;
  icon: IconName;
}

export function getIncomingSosAppearance(alert: SosAlert): IncomingSosAppearance {
  if (alert.state === 'active') {
    const title = `${alert.displayName} needs help`;
    return { title, badgeLabel: SOS_KIND_LABELS[alert.kind], tone: 'danger', icon: 'sos' };
  }
  const { title } = describeSosEnd(alert);
  if (alert.state === 'resolved') {
    return { title, badgeLabel: 'Resolved', tone: 'success', icon: 'check-circle' };
  }
  const badgeLabel = alert.supersededBy === null ? 'Expired' : 'Replaced';
  return { title, badgeLabel, tone: 'warning', icon: 'timer-off' };
}

/** Returns when an active alert started, or when an ended one ended. */
export function getStateChangedAt({ state, createdAt, updatedAt }: SosAlert): number {
  return state === 'active' ? createdAt : updatedAt;
}
