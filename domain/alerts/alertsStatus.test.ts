import { buildFix, NOW } from '../../tests/support/builders';
import { MINUTE_MS } from '../time';
import { getAlertsStatus, type AlertsStatusInputs } from './alertsStatus';

const CURRENT_INPUTS: AlertsStatusInputs = {
  fix: buildFix(),
  syncState: 'synced',
  alertImport: { checkedAt: NOW - 15 * MINUTE_MS, isComplete: true },
};

it.each<[string, string, Partial<AlertsStatusInputs>]>([
  ['current', 'with a recent fix and import', {}],
  ['noPosition', 'without a fix', { fix: null }],
  [
    'oldPosition',
    'with a 31-minute-old fix',
    { fix: buildFix({ recordedAt: NOW - 31 * MINUTE_MS }) },
  ],
  ['loading', 'before the first snapshot', { syncState: 'loading' }],
  ['offline', 'with a stale listener', { syncState: 'stale' }],
  ['weatherUnavailable', 'without an import', { alertImport: null }],
  [
    'weatherUnavailable',
    'with a 16-minute-old import',
    { alertImport: { checkedAt: NOW - 16 * MINUTE_MS, isComplete: true } },
  ],
  [
    'weatherIncomplete',
    'after a partial import',
    { alertImport: { checkedAt: NOW, isComplete: false } },
  ],
])('returns %s %s', (expected, _condition, overrides) => {
  expect(getAlertsStatus({ ...CURRENT_INPUTS, ...overrides }, NOW)).toBe(expected);
});
