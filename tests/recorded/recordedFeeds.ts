import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';

import type { FeatureCollection } from 'geojson';

import { startFeedServer, type FeedServer } from '../../dev/feeds/feedServer';
import { MARINE_DATA_DIRECTORY } from '../../scripts/paths';

export interface RecordedFeed {
  path: string;
  recordedAt: number;
}

export const RECORDED_FEEDS = {
  earlierAlerts: {
    path: '/alerts-active-2025-03-17T1608Z.json',
    recordedAt: Date.parse('2025-03-17T16:08Z'),
  },
  alerts: {
    path: '/alerts-active-2025-03-17T1709Z.json',
    recordedAt: Date.parse('2025-03-17T17:09Z'),
  },
  cancellation: {
    path: '/alerts-with-cancel-2026-09-02T0748Z.json',
    recordedAt: Date.parse('2026-09-02T07:48Z'),
  },
  observations: {
    path: '/observations-2021-05-18.txt',
    recordedAt: Date.parse('2021-05-18T16:45Z'),
  },
} satisfies Record<string, RecordedFeed>;

function readWeatherFile(fileName: string): string {
  return gunzipSync(
    readFileSync(path.join(MARINE_DATA_DIRECTORY, 'weather', `${fileName}.gz`)),
  ).toString();
}

/** Serves the recorded feeds and marine zones on loopback, each response after `latencyMs`. */
export function startRecordedFeedServer(latencyMs = 0): Promise<FeedServer> {
  const zones: FeatureCollection = JSON.parse(readWeatherFile('marine-zones.geojson'));
  const zonesById = new Map(zones.features.map(zone => [zone.properties?.id, zone]));
  const feedPaths = Object.values(RECORDED_FEEDS).map(feed => feed.path);
  return startFeedServer(async requestPath => {
    await setTimeout(latencyMs);
    return feedPaths.includes(requestPath)
      ? readWeatherFile(requestPath)
      : zonesById.get(path.basename(requestPath));
  });
}
