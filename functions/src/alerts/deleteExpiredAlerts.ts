import { MAX_OBSERVATION_AGE_MS } from '../../../domain/alerts/observation';
import type { ServerContext } from '../core/context';
import { processDocuments } from '../core/paging';

/** Deletes expired alerts and hazard reports, and observations that are too old to show. */
export async function deleteExpiredAlerts(
  { firestore }: ServerContext,
  now: number,
): Promise<void> {
  const observationCutoff = now - MAX_OBSERVATION_AGE_MS;
  const queries = [
    firestore.collection('safetyAlerts').where('validUntil', '<=', now),
    firestore.collection('hazardReports').where('validUntil', '<=', now),
    firestore.collection('weatherObservations').where('observedAt', '<', observationCutoff),
  ];
  await Promise.all(queries.map(query => processDocuments(query, ({ ref }) => ref.delete())));
}
