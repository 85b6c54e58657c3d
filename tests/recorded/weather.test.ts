import type { FeedServer } from '../../dev/feeds/feedServer';
import { listAlertAreas } from '../../domain/alerts/mapOverlay';
import { findNearestConditions } from '../../domain/alerts/observation';
import { isInAlertArea, type SafetyAlert } from '../../domain/alerts/safetyAlert';
import type { Coordinates } from '../../domain/geo/coordinates';
import { calculateViewport } from '../../domain/geo/viewport';
import { fetchFeed } from '../../functions/src/alerts/feedClient';
import { fetchAlertFeed } from '../../functions/src/alerts/fetchAlertFeed';
import { listActiveMessages } from '../../functions/src/alerts/nwsMessage';
import { parseObservations } from '../../functions/src/alerts/parseObservations';
import { fetchZones } from '../../functions/src/alerts/resolveZones';
import { createWeatherAlert } from '../../functions/src/alerts/weatherAlert';
import { canDrawAllAlerts } from '../../src/components/alerts/outlineLayout';
import { BAY } from '../support/alertBuilders';
import { RECORDED_FEEDS, startRecordedFeedServer, type RecordedFeed } from './recordedFeeds';

jest.mock('firebase-functions/logger');

const PHONE_FRAME = { width: 430, height: 932, padding: { top: 0, right: 0, bottom: 0, left: 0 } };

let server: FeedServer;
let alerts: SafetyAlert[];

/** Runs the steps of the import that need no database. */
async function fetchAlerts({ path, recordedAt }: RecordedFeed) {
  const feedUrl = `${server.origin}${path}`;
  const messages = listActiveMessages((await fetchAlertFeed(feedUrl)).items, recordedAt);
  const zones = await fetchZones(
    messages.flatMap(({ zoneUrls }) => zoneUrls),
    feedUrl,
  );
  return messages.flatMap(message => createWeatherAlert(message, zones) ?? []);
}

async function fetchObservations() {
  const response = await fetchFeed(`${server.origin}${RECORDED_FEEDS.observations.path}`);
  return parseObservations(await response.text());
}

function listAlertsAt(point: Coordinates) {
  return alerts.filter(alert => isInAlertArea(alert, point));
}

beforeAll(async () => {
  server = await startRecordedFeedServer();
  alerts = await fetchAlerts(RECORDED_FEEDS.alerts);
});
afterAll(() => server.close());

it.each([RECORDED_FEEDS.earlierAlerts, RECORDED_FEEDS.alerts])(
  'parses every message of $path',
  async ({ path }) => {
    expect((await fetchAlertFeed(`${server.origin}${path}`)).isComplete).toBe(true);
  },
);

it('gives the Bay its own Small Craft Advisory, and not the ocean’s', () => {
  expect(listAlertsAt(BAY)).toMatchObject([
    {
      title: 'Small Craft Advisory',
      severity: 'warning',
      areaName: expect.stringContaining('San Pablo Bay'),
      validUntil: Date.parse('2025-03-18T16:00Z'),
    },
  ]);
});

it.each([
  ['Berkeley Marina', { lat: 37.866, lon: -122.315 }],
  ['Oyster Point Marina', { lat: 37.664, lon: -122.379 }],
  ['the mouth of Islais Creek', { lat: 37.748, lon: -122.379 }],
  ['Ayala Cove', { lat: 37.868, lon: -122.436 }],
])('gives a boat in %s the advisory', (_name, point) => {
  expect(listAlertsAt(point)).toMatchObject([{ title: 'Small Craft Advisory' }]);
});

it('finds the Special Marine Warning offshore', () => {
  expect(listAlertsAt({ lat: 37.6, lon: -122.75 })).toContainEqual(
    expect.objectContaining({
      title: 'Special Marine Warning',
      severity: 'severe',
      summary: expect.stringMatching(/^Waterspouts/),
    }),
  );
});

it('identifies the Bay’s advisory by its VTEC event', () => {
  expect(listAlertsAt(BAY)[0].eventKey).toBe('KMTR.SC.Y.0042');
});

it('keeps only the continued part of a partly cancelled thunderstorm warning', async () => {
  const stormAlerts = await fetchAlerts(RECORDED_FEEDS.cancellation);

  expect(stormAlerts.filter(({ severity }) => severity === 'severe')).toMatchObject([
    { title: 'Severe Thunderstorm Warning', description: expect.not.stringContaining('cancelled') },
  ]);
});

it.each([8, 10, 13])('draws every alert outline in a viewport at zoom %d', zoom => {
  const incompleteViewports = alerts
    .map(alert => calculateViewport({ center: alert, zoom }, PHONE_FRAME))
    .filter(viewport => {
      const areas = listAlertAreas(alerts, viewport, RECORDED_FEEDS.alerts.recordedAt);
      return !canDrawAllAlerts(areas, viewport);
    });

  expect(incompleteViewports).toEqual([]);
});

it('parses all 801 stations', async () => {
  expect(await fetchObservations()).toHaveLength(801);
});

it('finds the Bay’s nearest wind and wave stations', async () => {
  const { recordedAt } = RECORDED_FEEDS.observations;

  expect(findNearestConditions(await fetchObservations(), BAY, recordedAt)).toMatchObject({
    wind: { stationId: 'FTPC1' },
    waves: { stationId: '46237' },
  });
});
