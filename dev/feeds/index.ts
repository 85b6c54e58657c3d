import { FEED_HOST, startFeedServer, type FeedBody, type FeedServer } from './feedServer';
import { createSampleAlerts } from './sampleAlerts';
import { createSampleObservations } from './sampleObservations';
import { SAMPLE_ZONES } from './sampleZones';

export const SAMPLE_FEED_PORT = 5055;

const SAMPLE_FEED_ORIGIN = `http://${FEED_HOST}:${SAMPLE_FEED_PORT}`;
export const ALERTS_PATH = '/alerts/active';
export const OBSERVATIONS_PATH = '/latest_obs.txt';
export const SAMPLE_ALERTS_URL = `${SAMPLE_FEED_ORIGIN}${ALERTS_PATH}`;
export const SAMPLE_OBSERVATIONS_URL = `${SAMPLE_FEED_ORIGIN}${OBSERVATIONS_PATH}`;

function getSampleBody(path: string): FeedBody {
  switch (path) {
    case ALERTS_PATH:
      return createSampleAlerts(Date.now());
    case OBSERVATIONS_PATH:
      return createSampleObservations(Date.now());
    default:
      return SAMPLE_ZONES[path];
  }
}

/** Serves invented weather for San Francisco Bay, with current times, in the real feeds' formats. */
export function startSampleFeedServer(port: number = SAMPLE_FEED_PORT): Promise<FeedServer> {
  return startFeedServer(getSampleBody, port);
}
