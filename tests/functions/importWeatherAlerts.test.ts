import { ALERT_IMPORT_PATH } from '../../domain/alerts/alertsStatus';
import { createHazardAlert } from '../../domain/alerts/hazardReport';
import { isInAlertArea, type SafetyAlert } from '../../domain/alerts/safetyAlert';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { importWeatherAlerts } from '../../functions/src/alerts/importWeatherAlerts';
import { BAY, buildAlertFeature, buildHazard, buildSquare } from '../support/alertBuilders';
import { NOW } from '../support/builders';
import { setUpServerContext } from '../support/serverContext';
import { setUpTestFeed } from '../support/testFeed';

jest.mock('firebase-functions/logger');

const context = setUpServerContext();
const { firestore } = context;
const feed = setUpTestFeed();

const OCEAN = { lat: 37.6, lon: -122.75 };
const ADVISORY = buildAlertFeature();
const UPDATE_FIELDS = { id: 'second', referenceIds: ['first'], description: '* WHAT...Easing.' };

function pollFeed(now = NOW) {
  return importWeatherAlerts(context, feed.getUrl('/alerts'), now);
}

function importFeatures(features: object[], now = NOW) {
  feed.bodies.set('/alerts', { features });
  return pollFeed(now);
}

async function listAlerts() {
  const { docs } = await firestore.collection('safetyAlerts').get();
  return docs.map(snapshot => ({ ...(snapshot.data() as SafetyAlert), reference: snapshot.ref }));
}

async function readImport() {
  return (await firestore.doc(ALERT_IMPORT_PATH).get()).data();
}

beforeEach(() => {
  feed.bodies.set('/zones/BAY', { geometry: buildSquare(BAY) });
});

it('stores an alert with its severity, summary and end', async () => {
  await importFeatures([ADVISORY]);

  expect(await listAlerts()).toMatchObject([
    {
      source: 'weather',
      severity: 'warning',
      summary: 'West winds 25 kt.',
      validUntil: NOW + HOUR_MS,
    },
  ]);
});

it('records a complete poll', async () => {
  await importFeatures([ADVISORY]);

  expect(await readImport()).toEqual({ checkedAt: NOW, isComplete: true });
});

it('follows the next page on the host of the feed', async () => {
  const pagination = { next: 'https://weather.sternlight.test/alerts?page=2' };
  feed.bodies.set('/alerts', { features: [ADVISORY], pagination });
  feed.bodies.set('/alerts?page=2', { features: [buildAlertFeature({ id: 'second' })] });

  await pollFeed();

  expect(await listAlerts()).toHaveLength(2);
});

it('keeps hazard reports', async () => {
  await firestore.doc('safetyAlerts/hazard-1').set(createHazardAlert('hazard-1', buildHazard()));

  await importFeatures([]);

  expect(await listAlerts()).toHaveLength(1);
});

describe('with a stored alert', () => {
  beforeEach(() => importFeatures([ADVISORY]));

  it('writes no alert for an unchanged feed', async () => {
    const [{ reference }] = await listAlerts();
    await reference.update({ title: 'Not rewritten' });

    await pollFeed(NOW + MINUTE_MS);

    expect(await listAlerts()).toMatchObject([{ title: 'Not rewritten' }]);
  });

  it('replaces it with its update', async () => {
    await importFeatures([ADVISORY, buildAlertFeature(UPDATE_FIELDS)]);

    expect(await listAlerts()).toMatchObject([{ summary: 'Easing.' }]);
  });

  it('gives an update the same event key', async () => {
    const [{ eventKey }] = await listAlerts();

    await importFeatures([buildAlertFeature(UPDATE_FIELDS)]);

    expect(await listAlerts()).toMatchObject([{ eventKey }]);
  });

  it('removes it after a cancellation', async () => {
    await importFeatures([
      ADVISORY,
      buildAlertFeature({ ...UPDATE_FIELDS, messageType: 'Cancel' }),
    ]);

    expect(await listAlerts()).toEqual([]);
  });

  it('removes it when the feed no longer lists it', async () => {
    await importFeatures([]);

    expect(await listAlerts()).toEqual([]);
  });

  it.each([
    ['an error status', undefined],
    ['truncated JSON', '{"features": ['],
    ['JSON without features', { title: 'Unexpected problem' }],
  ])('keeps it after %s', async (_name, body) => {
    feed.bodies.set('/alerts', body);

    await expect(pollFeed()).rejects.toThrow();

    expect(await listAlerts()).toHaveLength(1);
  });

  it('does not record a failed poll', async () => {
    feed.bodies.delete('/alerts');

    await expect(pollFeed(NOW + MINUTE_MS)).rejects.toThrow('status 404');

    expect(await readImport()).toMatchObject({ checkedAt: NOW });
  });

  it('keeps it when a later page fails', async () => {
    const pagination = { next: feed.getUrl('/alerts?page=2') };
    feed.bodies.set('/alerts', { features: [buildAlertFeature({ id: 'other' })], pagination });

    await pollFeed();

    expect(await listAlerts()).toHaveLength(2);
  });

  it('keeps it, and stores the valid features, when one feature is malformed', async () => {
    await importFeatures([{ properties: {} }, buildAlertFeature({ id: 'other' })]);

    expect(await listAlerts()).toHaveLength(2);
  });

  it('keeps it while the zone of its update is unavailable', async () => {
    await importFeatures([buildAlertFeature({ ...UPDATE_FIELDS, zonePaths: ['/zones/MISSING'] })]);

    expect(await listAlerts()).toMatchObject([{ summary: 'West winds 25 kt.' }]);
  });
});

describe('zones', () => {
  const zonePaths = ['/zones/BAY'];
  const twoZoneAdvisory = buildAlertFeature({ zonePaths: ['/zones/BAY', '/zones/OCEAN'] });

  it('requests a zone once across alerts and polls', async () => {
    await importFeatures(['a', 'b'].map(id => buildAlertFeature({ id, zonePaths })));
    await importFeatures([buildAlertFeature({ id: 'c', zonePaths })]);

    expect(feed.requestedPaths.filter(path => path === '/zones/BAY')).toHaveLength(1);
  });

  it('uses an expired cache entry when the zone is unavailable', async () => {
    const laterTime = NOW + 40 * DAY_MS;
    await importFeatures([buildAlertFeature({ zonePaths })]);
    feed.bodies.delete('/zones/BAY');

    const endsAt = laterTime + HOUR_MS;
    await importFeatures([buildAlertFeature({ id: 'later', zonePaths, endsAt })], laterTime);

    expect(await listAlerts()).toMatchObject([{ validUntil: endsAt }]);
  });

  it('stores an alert for its available zones', async () => {
    await importFeatures([twoZoneAdvisory]);

    expect(isInAlertArea((await listAlerts())[0], BAY)).toBe(true);
  });

  it('records a poll with an unavailable zone as incomplete', async () => {
    await importFeatures([twoZoneAdvisory]);

    expect(await readImport()).toMatchObject({ isComplete: false });
  });

  it('extends an alert when its missing zone becomes available', async () => {
    await importFeatures([twoZoneAdvisory]);
    feed.bodies.set('/zones/OCEAN', { geometry: buildSquare(OCEAN) });

    await pollFeed();

    expect(isInAlertArea((await listAlerts())[0], OCEAN)).toBe(true);
  });
});
