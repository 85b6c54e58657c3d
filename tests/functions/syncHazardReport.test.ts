import { range } from 'es-toolkit';

import type { Hazard } from '../../domain/alerts/hazardReport';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { syncHazardReport } from '../../functions/src/alerts/syncHazardReport';
import { deleteAlertsData } from '../../functions/src/alerts/userData';
import { buildHazard } from '../support/alertBuilders';
import { NOW } from '../support/builders';
import { setUpServerContext, storeUser } from '../support/serverContext';

const context = setUpServerContext();
const { firestore } = context;

function syncHazard(hazard: Hazard | null, { userId = 'owner', alertId = 'hazard-0' } = {}) {
  return syncHazardReport(context, { userId, input: { alertId, hazard }, now: NOW });
}

async function readAlert() {
  return (await firestore.doc('safetyAlerts/hazard-0').get()).data();
}

beforeEach(() => Promise.all(['owner', 'stranger'].map(id => storeUser(context, { id }))));

it('publishes a hazard for 24 hours', async () => {
  await syncHazard(buildHazard());

  expect(await readAlert()).toMatchObject({ title: 'Floating debris', validUntil: NOW + DAY_MS });
});

it('does not identify the reporter in the public alert', async () => {
  await syncHazard(buildHazard());

  expect(JSON.stringify(await readAlert())).not.toMatch(/owner|Sam|Osprey/);
});

it('counts the 24 hours from the time of a report that was queued', async () => {
  await syncHazard(buildHazard({ reportedAt: NOW - HOUR_MS }));

  expect(await readAlert()).toMatchObject({ validUntil: NOW + 23 * HOUR_MS });
});

it('ignores a report time in the future', async () => {
  await syncHazard(buildHazard({ reportedAt: NOW + 10 * DAY_MS }));

  expect(await readAlert()).toMatchObject({ validUntil: NOW + DAY_MS });
});

it('refuses a report that was queued for 24 hours', () =>
  expect(syncHazard(buildHazard({ reportedAt: NOW - DAY_MS }))).rejects.toMatchObject({
    reason: 'hazard-expired',
  }));

it('refuses a caller without a profile', () =>
  expect(syncHazard(buildHazard(), { userId: 'deleted' })).rejects.toMatchObject({
    reason: 'profile-missing',
  }));

it('lets the reporter withdraw the hazard', async () => {
  await syncHazard(buildHazard());

  await syncHazard(null);

  expect(await readAlert()).toBeUndefined();
});

it('refuses a withdrawal by another user', async () => {
  await syncHazard(buildHazard());

  await expect(syncHazard(null, { userId: 'stranger' })).rejects.toMatchObject({
    reason: 'not-reporter',
  });
});

it('does not publish a report that arrives after its withdrawal', async () => {
  await syncHazard(null);

  await syncHazard(buildHazard());

  expect(await readAlert()).toBeUndefined();
});

describe('after 5 reports in an hour', () => {
  beforeEach(async () => {
    for (const index of range(5)) {
      await syncHazard(buildHazard(), { alertId: `hazard-${index}` });
    }
  });

  it('refuses another report', () =>
    expect(syncHazard(buildHazard(), { alertId: 'hazard-5' })).rejects.toMatchObject({
      reason: 'rate-limited',
    }));

  it('accepts a retry', () => expect(syncHazard(buildHazard())).resolves.toBeUndefined());

  it('accepts a withdrawal', async () => {
    await syncHazard(null);

    expect(await readAlert()).toBeUndefined();
  });
});

it.each(['hazardReports', 'safetyAlerts'])('deletes only the deleted user’s %s', async path => {
  await syncHazard(buildHazard());
  await syncHazard(buildHazard(), { userId: 'stranger', alertId: 'hazard-other' });

  await deleteAlertsData(context, 'owner');

  const { docs } = await firestore.collection(path).get();
  expect(docs.map(({ id }) => id)).toEqual(['hazard-other']);
});
