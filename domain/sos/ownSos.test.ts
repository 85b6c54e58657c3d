import { NOW } from '../../tests/support/builders';
import { buildSosAlert, buildSosRequest } from '../../tests/support/sosBuilders';
import { HOUR_MS, SECOND_MS } from '../time';
import { getOwnSosStatus } from './ownSos';

const CONFIRMED_SOS = {
  request: buildSosRequest(),
  confirmedRevision: 1,
  delivery: { alert: buildSosAlert(), firstConfirmedAt: NOW, lastConfirmedAt: NOW },
  refusalMessage: null,
};

it.each([
  ['active', '45 seconds after the last confirmation', NOW + 45 * SECOND_MS],
  ['disconnected', '46 seconds after the last confirmation', NOW + 46 * SECOND_MS],
  ['disconnected', 'when the phone clock is set back an hour', NOW - HOUR_MS],
])('is %s %s', (expected, _description, now) => {
  expect(getOwnSosStatus(CONFIRMED_SOS, now)).toBe(expected);
});
