import { isObservationRecent } from '../../../domain/alerts/observation';
import type { ServerContext } from '../core/context';
import { fetchFeed } from './feedClient';
import { parseObservations } from './parseObservations';

/** Stores each recent report whose time differs from that of the station's stored report. */
export async function importWeatherObservations(
  { firestore }: Pick<ServerContext, 'firestore'>,
  feedUrl: string,
  now: number,
): Promise<void> {
  const observations = parseObservations(await (await fetchFeed(feedUrl)).text());
  const collection = firestore.collection('weatherObservations');
  const { docs } = await collection.select('observedAt').get();
  const storedTimes = new Map(docs.map(snapshot => [snapshot.id, snapshot.get('observedAt')]));

  const batch = firestore.batch();
  for (const observation of observations) {
    const { stationId, observedAt } = observation;
    if (isObservationRecent(observation, now) && observedAt !== storedTimes.get(stationId)) {
      batch.set(collection.doc(stationId), observation);
    }
  }
  await batch.commit();
}
