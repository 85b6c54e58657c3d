import { OBSERVATIONS_HEADER } from '../../dev/feeds/feedFormats';
import { importWeatherObservations } from '../../functions/src/alerts/importWeatherObservations';
import { NOW } from '../support/builders';
import { setUpServerContext } from '../support/serverContext';
import { setUpTestFeed } from '../support/testFeed';

const context = setUpServerContext();
const feed = setUpTestFeed();
const stationReference = context.firestore.doc('weatherObservations/TEST1');

/** `time` is the hour and minute on the day of `NOW`, which is 18:00. */
function importReport(time: string, windSpeedMps: number) {
  const row = `TEST1 37.8 -122.4 2026 06 10 ${time} 270 ${windSpeedMps} MM MM MM MM MM`;
  feed.bodies.set('/observations', `${OBSERVATIONS_HEADER}\n${row}`);
  return importWeatherObservations(context, feed.getUrl('/observations'), NOW);
}

async function readWindSpeed() {
  return (await stationReference.get()).get('windSpeedMps');
}

it('replaces a report with a newer one', async () => {
  await importReport('17 00', 5);

  await importReport('17 30', 8);

  expect(await readWindSpeed()).toBe(8);
});

it('does not rewrite a report with the same time', async () => {
  await importReport('17 00', 5);

  await importReport('17 00', 8);

  expect(await readWindSpeed()).toBe(5);
});

it('skips a report that is more than 3 hours old', async () => {
  await importReport('14 59', 5);

  expect(await readWindSpeed()).toBeUndefined();
});
