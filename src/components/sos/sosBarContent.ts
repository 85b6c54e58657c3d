import { preventLineBreaks } from '../../../domain/format/text';
import { formatAge } from '../../../domain/format/time';
import { getOwnSosStatus, type OwnSos } from '../../../domain/sos/ownSos';
import type { SosAlert } from '../../../domain/sos/sosAlert';
import { SOS_KIND_LABELS, SOS_UNDELIVERED_MESSAGE } from '../../../domain/sos/sosMessages';

export interface SosBarContent {
  title: string;
  detail: string;
}

export function describeOwnSos(sos: OwnSos, now: number): SosBarContent {
  const { request, delivery } = sos;
  const kindLabel = SOS_KIND_LABELS[request.kind];
  const status = getOwnSosStatus(sos, now);
  if (status === 'resolving') {
    return { title: 'Ending your SOS', detail: '“I’m safe” is not sent yet. Still trying.' };
  }
  if (status === 'undelivered' || delivery === null) {
    return { title: `Sending ${request.kind} SOS`, detail: SOS_UNDELIVERED_MESSAGE };
  }
  if (status === 'expired') {
    return { title: `${kindLabel} expired`, detail: 'Still need help? Send a new one.' };
  }
  const detail =
    status === 'disconnected'
      ? `No signal. Last sent ${preventLineBreaks(formatAge(delivery.lastConfirmedAt, now))}`
      : `Sent ${formatAge(delivery.firstConfirmedAt, now)}`;
  return { title: `${kindLabel} active`, detail };
}

export function describeAlertActiveElsewhere({ kind }: SosAlert): SosBarContent {
  return { title: `${SOS_KIND_LABELS[kind]} active`, detail: 'Sent from another device' };
}
