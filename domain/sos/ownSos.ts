import { pick } from 'es-toolkit';

import {
  SOS_LIFETIME_MS,
  SOS_UPDATE_INTERVAL_MS,
  type SosAlert,
  type SosPosition,
} from './sosAlert';
import type { SosRequest } from './sosEndpoints';

/** Allows for one missed update and its retry. */
const MAX_CONFIRMATION_AGE_MS = 3 * SOS_UPDATE_INTERVAL_MS;

/** The server's copy of an SOS. Both times come from the phone's clock. */
interface SosDelivery {
  alert: SosAlert;
  firstConfirmedAt: number;
  lastConfirmedAt: number;
}

/** An SOS on the sender's phone: what the user asked for, and what the server has confirmed. */
export interface OwnSos {
  request: Omit<SosRequest, 'fix'>;
  confirmedRevision: number;
  delivery: SosDelivery | null;
  /** Why the server refused the latest attempt. */
  refusalMessage: string | null;
}

/**
 * - `undelivered`: the server has not confirmed the requested kind.
 * - `disconnected`: it was delivered, but position updates are not reaching the server.
 * - `resolving`: the server has not confirmed "I'm safe".
 */
export type OwnSosStatus = 'undelivered' | 'active' | 'disconnected' | 'resolving' | 'expired';

export function isOwnSosActive({ request, delivery }: OwnSos): boolean {
  return request.state === 'active' && delivery?.alert.state !== 'expired';
}

/** Whether `sos` is public and the server has not added the trusted contacts to it. */
export function canAddContacts(sos: OwnSos): boolean {
  const { request, delivery } = sos;
  return isOwnSosActive(sos) && request.kind === 'public' && !delivery?.alert.includesContacts;
}

export function getOwnSosStatus({ request, delivery }: OwnSos, now: number): OwnSosStatus {
  if (request.state === 'resolved') {
    return 'resolving';
  }
  if (delivery?.alert.state === 'expired') {
    return 'expired';
  }
  if (delivery?.alert.kind !== request.kind) {
    return 'undelivered';
  }
  // The difference is negative after the phone's clock is set back.
  if (Math.abs(now - delivery.lastConfirmedAt) <= MAX_CONFIRMATION_AGE_MS) {
    return 'active';
  }
  return now - delivery.firstConfirmedAt >= SOS_LIFETIME_MS ? 'expired' : 'disconnected';
}

export function createSosRequest(sos: OwnSos, fix: SosPosition | null, now: number): SosRequest {
  return {
    ...sos.request,
    fix: fix && {
      ...pick(fix, ['lat', 'lon', 'accuracyM']),
      ageMs: Math.max(now - fix.recordedAt, 0),
    },
  };
}
