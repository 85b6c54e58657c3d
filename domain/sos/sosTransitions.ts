import { getPublicProfile, type User } from '../user/user';
import { SOS_LIFETIME_MS, SOS_RETENTION_MS, type SosAlert } from './sosAlert';
import { isRequestingContacts, type SosRequest } from './sosEndpoints';

function applyFix(alert: SosAlert, fix: SosRequest['fix'], now: number): SosAlert {
  if (fix === null) {
    return alert;
  }
  const { lat, lon, accuracyM, ageMs } = fix;
  return { ...alert, lat, lon, accuracyM, recordedAt: Math.round(now - ageMs) };
}

function endSosAlert(alert: SosAlert, state: 'resolved' | 'expired', now: number): SosAlert {
  const purgeAt = now + SOS_RETENTION_MS;
  return { ...alert, state, updatedAt: now, isEndNoticePending: true, purgeAt };
}

export function resolveSosAlert(alert: SosAlert, now: number): SosAlert {
  return { ...endSosAlert(alert, 'resolved', now), resolvedAt: now };
}

export function supersedeSosAlert(alert: SosAlert, newAlertId: string, now: number): SosAlert {
  return { ...endSosAlert(alert, 'expired', now), supersededBy: newAlertId };
}

/** Returns `alert` itself unless it is active and `expiresAt` has passed. */
export function expireSosAlertIfDue(alert: SosAlert, now: number): SosAlert {
  const isDue = alert.state === 'active' && now >= alert.expiresAt;
  return isDue ? endSosAlert(alert, 'expired', now) : alert;
}

/** Returns the alert for an unknown id. A resolved `request` is stored, to block a late retry. */
export function createSosAlert(sender: User, request: SosRequest, now: number): SosAlert {
  const alert: SosAlert = {
    id: request.alertId,
    senderId: sender.id,
    ...getPublicProfile(sender),
    kind: request.kind,
    includesContacts: isRequestingContacts(request),
    note: request.note,
    lat: null,
    lon: null,
    accuracyM: null,
    recordedAt: null,
    state: 'active',
    supersededBy: null,
    revision: request.revision,
    inRangeCount: null,
    contactCount: null,
    createdAt: now,
    updatedAt: now,
    expiresAt: now + SOS_LIFETIME_MS,
    resolvedAt: null,
    isEndNoticePending: false,
    purgeAt: null,
  };
  return request.state === 'resolved'
    ? { ...alert, note: null, state: 'resolved', resolvedAt: now }
    : applyFix(alert, request.fix, now);
}

/**
 * Returns `storedAlert` itself when `request` changes nothing. An ended alert is final, and the
 * audience of an active one can only grow.
 */
export function applySosRequest(storedAlert: SosAlert, request: SosRequest, now: number): SosAlert {
  const alert = expireSosAlertIfDue(storedAlert, now);
  if (alert.state !== 'active') {
    return alert;
  }
  // Any revision can resolve, because the sender's other devices do not know the latest one.
  if (request.state === 'resolved') {
    return resolveSosAlert(alert, now);
  }
  if (request.revision <= alert.revision) {
    return alert;
  }
  return {
    ...applyFix(alert, request.fix, now),
    kind: alert.kind === 'public' ? 'public' : request.kind,
    includesContacts: alert.includesContacts || request.includesContacts,
    revision: request.revision,
    updatedAt: now,
  };
}
