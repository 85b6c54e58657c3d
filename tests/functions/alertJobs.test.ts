import { ALERTS_PATH, OBSERVATIONS_PATH, startSampleFeedServer } from '../../dev/feeds';
import { isInAlertArea, sortAlerts, type SafetyAlert } from '../../domain/alerts/safetyAlert';
import { HOUR_MS } from '../../domain/time';
import { createAlertsFeature } from '../../functions/src/alerts';
import { deleteExpiredAlerts } from '../../functions/src/alerts/deleteExpiredAlerts';
import {
  createAlertsDependencies,
  type AlertsDependencies,
} from '../../functions/src/alerts/dependencies';
import { BAY, buildObservation, buildWeatherAlert } from '../support/alertBuilders';
import { NOW } from '../support/builders';
import { setUpServerContext } from '../support/serverContext';

const context = setUpServerContext();
const { firestore } = context;

function runJob(jobName: string, dependencies: AlertsDependencies) {
  const { jobs } = createAlertsFeature({ ...context, ...dependencies });
  return jobs.find(({ name }) => name === jobName)!.run(Date.now());
}

async function runJobOnSampleFeeds(jobName: string) {
  const server = await startSampleFeedServer(0);
  await runJob(jobName, {
    getWeatherAlertsUrl: () => `${server.origin}${ALERTS_PATH}`,
    getWeatherObservationsUrl: () => `${server.origin}${OBSERVATIONS_PATH}`,
  }).finally(server.close);
}

it.each([
  ['importWeatherAlerts', 'WEATHER_ALERTS_URL'],
  ['importWeatherObservations', 'WEATHER_OBSERVATIONS_URL'],
])('%s names the missing setting %s', async (jobName, settingName) => {
  // A value in the developer's shell would make the job request that feed.
  delete process.env[settingName];

  await expect(runJob(jobName, createAlertsDependencies())).rejects.toThrow(settingName);
});

it('gives the Bay its two sample alerts', async () => {
  await runJobOnSampleFeeds('importWeatherAlerts');

  const { docs } = await firestore.collection('safetyAlerts').get();
  const alerts = sortAlerts(docs.map(snapshot => snapshot.data() as SafetyAlert));
  const bayTitles = alerts.filter(alert => isInAlertArea(alert, BAY)).map(({ title }) => title);
  expect(bayTitles).toEqual(['Special Marine Warning', 'Small Craft Advisory']);
});

it('imports every sample station', async () => {
  await runJobOnSampleFeeds('importWeatherObservations');

  expect((await firestore.collection('weatherObservations').get()).size).toBe(6);
});

describe.each([
  ['safetyAlerts/weather-1', buildWeatherAlert({ validUntil: NOW })],
  ['hazardReports/hazard-1', { alertId: 'hazard-1', reporterId: 'owner', validUntil: NOW }],
  ['weatherObservations/TEST1', buildObservation({ observedAt: NOW - 3 * HOUR_MS - 1 })],
])('expiry of %s', (path, data) => {
  beforeEach(() => firestore.doc(path).set(data));

  it('keeps the document before its expiry', async () => {
    await deleteExpiredAlerts(context, NOW - 1);

    expect((await firestore.doc(path).get()).exists).toBe(true);
  });

  it('deletes the document at its expiry', async () => {
    await deleteExpiredAlerts(context, NOW);

    expect((await firestore.doc(path).get()).exists).toBe(false);
  });
});
