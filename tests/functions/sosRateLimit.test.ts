import { range } from 'es-toolkit';

import { SOS_HOLD_DURATION_MS } from '../../domain/sos/sosAlert';
import { MINUTE_MS } from '../../domain/time';
import { MAX_NEW_ALERTS_PER_MINUTE } from '../../functions/src/sos/storeSosRequest';
import { NOW } from '../support/builders';
import { buildSosAlert, SOS_FIX } from '../support/sosBuilders';
import { setUpSosServer } from '../support/sosServer';

const { context, sendRequest, getAlert } = setUpSosServer();

function storeResolvedAlerts(alertCount: number, senderId = 'owner') {
  const batch = context.firestore.batch();
  for (const index of range(alertCount)) {
    const alert = buildSosAlert({ id: `earlier-${index}`, senderId, state: 'resolved' });
    batch.set(context.firestore.doc(`sosAlerts/${alert.id}`), alert);
  }
  return batch.commit();
}

it('exceeds the number of holds that fit in a minute', () => {
  expect(MAX_NEW_ALERTS_PER_MINUTE).toBeGreaterThan(MINUTE_MS / SOS_HOLD_DURATION_MS);
});

it('does not count the alerts of another sender', async () => {
  await storeResolvedAlerts(MAX_NEW_ALERTS_PER_MINUTE, 'stranger');

  await sendRequest();

  expect(await getAlert()).toMatchObject({ state: 'active' });
});

describe('when the active alert is the last one within the limit', () => {
  beforeEach(async () => {
    await storeResolvedAlerts(MAX_NEW_ALERTS_PER_MINUTE - 1);
    await sendRequest();
  });

  it('refuses a new alert', () =>
    expect(sendRequest({ alertId: 'newer' })).rejects.toMatchObject({ reason: 'rate-limited' }));

  it('accepts a new alert after a minute', async () => {
    await sendRequest({ alertId: 'newer' }, NOW + MINUTE_MS);

    expect(await getAlert('newer')).toMatchObject({ state: 'active' });
  });

  it('accepts a position update', async () => {
    await sendRequest({ revision: 2, fix: { ...SOS_FIX, lat: 38 } });

    expect(await getAlert()).toMatchObject({ lat: 38 });
  });

  it.each(['alert', 'undelivered'])('accepts "I’m safe" for the id %s', async alertId => {
    await sendRequest({ alertId, state: 'resolved' });

    expect(await getAlert(alertId)).toMatchObject({ state: 'resolved' });
  });
});
