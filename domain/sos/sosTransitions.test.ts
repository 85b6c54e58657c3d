import { buildUser, NOW } from '../../tests/support/builders';
import { buildSosAlert, buildSosRequest, SOS_FIX } from '../../tests/support/sosBuilders';
import { MINUTE_MS } from '../time';
import { syncSosEndpoint } from './sosEndpoints';
import { applySosRequest, createSosAlert } from './sosTransitions';

it("dates a fix by its age and the server's clock", () => {
  const request = buildSosRequest({ revision: 2, fix: { ...SOS_FIX, ageMs: MINUTE_MS } });

  expect(applySosRequest(buildSosAlert(), request, NOW).recordedAt).toBe(NOW - MINUTE_MS);
});

it('ignores an older revision', () => {
  const alert = buildSosAlert({ revision: 3 });

  expect(applySosRequest(alert, buildSosRequest({ revision: 2 }), NOW)).toBe(alert);
});

it('resolves with an older revision', () => {
  const request = buildSosRequest({ state: 'resolved' });

  expect(applySosRequest(buildSosAlert({ revision: 3 }), request, NOW).state).toBe('resolved');
});

it('keeps the position when an update has no fix', () => {
  const request = buildSosRequest({ revision: 2, fix: null });

  expect(applySosRequest(buildSosAlert(), request, NOW).lat).toBe(SOS_FIX.lat);
});

it('does not make a public alert private', () => {
  const request = buildSosRequest({ revision: 2, kind: 'private' });

  expect(applySosRequest(buildSosAlert(), request, NOW).kind).toBe('public');
});

it.each(['resolved', 'expired'] as const)('does not reopen an alert in state %s', state => {
  const alert = buildSosAlert({ state });

  expect(applySosRequest(alert, buildSosRequest({ revision: 2 }), NOW)).toBe(alert);
});

it('expires a due alert before the job does', () => {
  const alert = buildSosAlert();
  const request = buildSosRequest({ revision: 2 });

  expect(applySosRequest(alert, request, alert.expiresAt).state).toBe('expired');
});

it('stores no note for an alert that arrives resolved, which is never purged', () => {
  const request = buildSosRequest({ state: 'resolved', note: 'Engine out' });

  expect(createSosAlert(buildUser(), request, NOW).note).toBeNull();
});

it('parses a request with an invalid fix as one with no fix', () => {
  const request = buildSosRequest({ fix: { ...SOS_FIX, lat: 91 } });

  expect(syncSosEndpoint.inputSchema.parse(request).fix).toBeNull();
});
