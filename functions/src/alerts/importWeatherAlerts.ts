import { partition } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { ALERT_IMPORT_PATH, type AlertImport } from '../../../domain/alerts/alertsStatus';
import type { ServerContext } from '../core/context';
import { fetchAlertFeed } from './fetchAlertFeed';
import { listActiveMessages, type ActiveMessage } from './nwsMessage';
import { resolveZones } from './resolveZones';
import { createWeatherAlert, type WeatherAlert } from './weatherAlert';

/** What Firestore holds, by alert id. */
type StoredAlerts = Map<string, Pick<WeatherAlert, 'eventKey' | 'missingZoneCount'>>;

interface Poll {
  firestore: Firestore;
  feedUrl: string;
  now: number;
  /** Updated after each write. */
  storedAlerts: StoredAlerts;
}

async function readStoredAlerts(firestore: Firestore): Promise<StoredAlerts> {
  const { docs } = await firestore
    .collection('safetyAlerts')
    .where('source', '==', 'weather')
    .select('eventKey', 'missingZoneCount')
    .get();
  return new Map(docs.map(snapshot => [snapshot.id, snapshot.data() as WeatherAlert]));
}

function isFullyStored(message: ActiveMessage, storedAlerts: StoredAlerts): boolean {
  return storedAlerts.get(message.alertId)?.missingZoneCount === 0;
}

/** Writes each message that is new, or that has more zones resolved than its stored alert. */
async function storeMessages(poll: Poll, messages: ActiveMessage[]): Promise<void> {
  const { firestore, feedUrl, now, storedAlerts } = poll;
  const allZoneUrls = messages.flatMap(message => message.zoneUrls);
  const zones = await resolveZones(firestore, allZoneUrls, feedUrl, now);
  const writer = firestore.bulkWriter();

  async function storeMessage(message: ActiveMessage): Promise<void> {
    const { alertId, replacedAlertIds } = message;
    const replacedAlert = replacedAlertIds.map(id => storedAlerts.get(id)).find(Boolean);
    const storedMissingZoneCount = storedAlerts.get(alertId)?.missingZoneCount ?? Infinity;
    try {
      const alert = createWeatherAlert(message, zones, replacedAlert?.eventKey);
      if (alert && alert.missingZoneCount < storedMissingZoneCount) {
        await writer.set(firestore.doc(`safetyAlerts/${alertId}`), alert);
        storedAlerts.set(alertId, alert);
      }
    } catch (error) {
      logger.error(`Failed to store alert ${alertId}`, error);
    }
  }

  await Promise.all([...messages.map(storeMessage), writer.close()]);
}

/** Deletes the alerts that are no longer active, except one whose update is not fully stored. */
async function deleteEndedAlerts(poll: Poll, activeMessages: ActiveMessage[]): Promise<void> {
  const { firestore, storedAlerts } = poll;
  const retainedIds = new Set([
    ...activeMessages.map(message => message.alertId),
    ...activeMessages
      .filter(message => !isFullyStored(message, storedAlerts))
      .flatMap(message => message.replacedAlertIds),
  ]);
  const endedIds = [...storedAlerts.keys()].filter(alertId => !retainedIds.has(alertId));
  const batch = firestore.batch();
  endedIds.forEach(alertId => batch.delete(firestore.doc(`safetyAlerts/${alertId}`)));
  await batch.commit();
}

/** Makes the stored weather alerts match the feed. A failed or partial poll removes nothing. */
export async function importWeatherAlerts(
  { firestore }: Pick<ServerContext, 'firestore'>,
  feedUrl: string,
  now: number,
): Promise<void> {
  const [feed, storedAlerts] = await Promise.all([
    fetchAlertFeed(feedUrl),
    readStoredAlerts(firestore),
  ]);
  const poll = { firestore, feedUrl, now, storedAlerts };
  const activeMessages = listActiveMessages(feed.items, now);

  // The most urgent warnings carry their own polygon, and must not wait for zone requests.
  const [polygonMessages, zoneMessages] = partition(
    activeMessages.filter(message => !isFullyStored(message, storedAlerts)),
    message => message.outline !== null,
  );
  await storeMessages(poll, polygonMessages);
  await storeMessages(poll, zoneMessages);

  if (feed.isComplete) {
    await deleteEndedAlerts(poll, activeMessages);
  }
  const isComplete =
    feed.isComplete && activeMessages.every(message => isFullyStored(message, storedAlerts));
  await firestore.doc(ALERT_IMPORT_PATH).set({ checkedAt: now, isComplete } satisfies AlertImport);
}
