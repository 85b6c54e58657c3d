import type { PushPayload } from '../../domain/push/push';
import type { IncomingSosEntry, SosAlert } from '../../domain/sos/sosAlert';
import type { SosRequest } from '../../domain/sos/sosEndpoints';
import { createSosPush } from '../../domain/sos/sosMessages';
import { createSosAlert } from '../../domain/sos/sosTransitions';
import { buildUser, NOW } from './builders';

export const SOS_FIX = { lat: 37.827, lon: -122.4325, accuracyM: 5, ageMs: 0 };

export function buildSosRequest(overrides: Partial<SosRequest> = {}): SosRequest {
  return {
    alertId: 'alert',
    revision: 1,
    state: 'active',
    kind: 'public',
    includesContacts: overrides.kind === 'private',
    note: null,
    fix: SOS_FIX,
    replacedAlertIds: [],
    ...overrides,
  };
}

export function buildSosAlert(overrides: Partial<SosAlert> = {}): SosAlert {
  return { ...createSosAlert(buildUser(), buildSosRequest(), NOW), ...overrides };
}

export function buildIncomingSosEntry(overrides: Partial<IncomingSosEntry> = {}): IncomingSosEntry {
  return {
    alertId: 'alert',
    recipientId: 'recipient',
    isTrustedContact: false,
    isNotified: true,
    ackAt: null,
    ...overrides,
  };
}

export function buildPushPayload(overrides: Partial<PushPayload> = {}): PushPayload {
  return { ...createSosPush(buildSosAlert()), ...overrides };
}
