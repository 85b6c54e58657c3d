import { HOUR_MS } from '../../../domain/time';
import { buildAlertFeature } from '../../../tests/support/alertBuilders';
import { NOW } from '../../../tests/support/builders';
import { listActiveMessages, nwsMessageSchema } from './nwsMessage';

function parseActiveMessages(features: object[]) {
  return listActiveMessages(nwsMessageSchema.array().parse(features), NOW);
}

it.each([
  ['a test message', { status: 'Test' }],
  ['a cancellation', { messageType: 'Cancel' }],
  ['an event that VTEC marks as upgraded', { vtec: 'UPG.XDEV.GL.A.0001' }],
  ['an event that has ended', { endsAt: NOW }],
  ['an event that concerns only land', { event: 'Frost Advisory' }],
])('excludes %s', (_name, fields) => {
  expect(parseActiveMessages([buildAlertFeature(fields)])).toEqual([]);
});

it('does not let a test message replace an alert', () => {
  const testFeature = buildAlertFeature({ id: 'test', status: 'Test', referenceIds: ['first'] });

  expect(parseActiveMessages([buildAlertFeature(), testFeature])).toHaveLength(1);
});

it('prefers the end of the hazard to the expiry of the message', () => {
  const feature = buildAlertFeature({ endsAt: NOW - HOUR_MS });
  const properties = { ...feature.properties, ends: new Date(NOW + HOUR_MS).toISOString() };

  const [message] = parseActiveMessages([{ ...feature, properties }]);

  expect(message.content.validUntil).toBe(NOW + HOUR_MS);
});

it('leaves the action out of the VTEC event key', () => {
  const [message] = parseActiveMessages([buildAlertFeature({ vtec: 'EXT.XDEV.SC.Y.0042' })]);

  expect(message.vtecEventKey).toBe('XDEV.SC.Y.0042');
});
