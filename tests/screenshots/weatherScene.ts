import { ALERTS_PATH, OBSERVATIONS_PATH, startSampleFeedServer } from '../../dev/feeds';
import { listQueryCells } from '../../domain/alerts/alertCells';
import { createHazardAlert } from '../../domain/alerts/hazardReport';
import { MINUTE_MS } from '../../domain/time';
import { importWeatherAlerts } from '../../functions/src/alerts/importWeatherAlerts';
import { importWeatherObservations } from '../../functions/src/alerts/importWeatherObservations';
import { firestore, serverContext } from '../e2e/support';
import { BAY, buildHazard } from '../support/alertBuilders';

const SAMPLE_FEED_RADIUS_M = 50_000;
const HAZARD_ID = 'hazard-screenshot';

/** Stores the sample feeds' alerts and observations, and one hazard report, in the Bay. */
export async function storeWeatherScene() {
  const now = Date.now();
  const server = await startSampleFeedServer(0);
  await importWeatherAlerts(serverContext, `${server.origin}${ALERTS_PATH}`, now - MINUTE_MS);
  await importWeatherObservations(serverContext, `${server.origin}${OBSERVATIONS_PATH}`, now);
  await server.close();
  const hazard = buildHazard({
    note: 'Large log, mostly under water.',
    coordinates: { lat: 37.8385, lon: -122.42 },
    reportedAt: now - 25 * MINUTE_MS,
  });
  await firestore.doc(`safetyAlerts/${HAZARD_ID}`).set(createHazardAlert(HAZARD_ID, hazard));
}

function queryBayDocuments(collectionPath: string) {
  const cells = listQueryCells(BAY, SAMPLE_FEED_RADIUS_M);
  return firestore.collection(collectionPath).where('geohashCells', 'array-contains-any', cells);
}

export async function deleteWeatherScene() {
  const alerts = await queryBayDocuments('safetyAlerts').where('source', '==', 'weather').get();
  const observations = await queryBayDocuments('weatherObservations').get();
  const references = [
    ...[...alerts.docs, ...observations.docs].map(({ ref }) => ref),
    firestore.doc(`safetyAlerts/${HAZARD_ID}`),
  ];
  await Promise.all(references.map(reference => reference.delete()));
}
