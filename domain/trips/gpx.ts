import { format } from 'date-fns';
import { escape } from 'es-toolkit';

import { MPH_PER_MPS } from '../units';
import { splitSegments, type TrackPoint } from './track';
import type { Trip } from './trip';
import { getTripTitle } from './tripText';

export const GPX_MIME_TYPE = 'application/gpx+xml';
const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
/** GPX 1.1 has no speed element. This extension holds it, in metres per second. */
const SPEED_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2';

function formatPoint({ lat, lon, speedMph, recordedAt }: TrackPoint): string {
  const time = `<time>${new Date(recordedAt).toISOString()}</time>`;
  const speed = `<gpxtpx:speed>${(speedMph / MPH_PER_MPS).toFixed(2)}</gpxtpx:speed>`;
  const extensions = `<extensions><gpxtpx:TrackPointExtension>${speed}</gpxtpx:TrackPointExtension></extensions>`;
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${time}${extensions}</trkpt>`;
}

/** Returns a GPX 1.1 document with one `trkseg` for each unbroken part of the track. */
export function formatGpx(trip: Trip, points: TrackPoint[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Sternlight" xmlns="${GPX_NAMESPACE}" xmlns:gpxtpx="${SPEED_NAMESPACE}">`,
    '  <trk>',
    `    <name>${escape(getTripTitle(trip))}</name>`,
    ...splitSegments(points).map(
      segment => `    <trkseg>\n${segment.map(formatPoint).join('\n')}\n    </trkseg>`,
    ),
    '  </trk>',
    '</gpx>\n',
  ].join('\n');
}

export function getGpxFileName({ startedAt }: Trip): string {
  return `sternlight-${format(startedAt, 'yyyy-MM-dd-HHmm')}.gpx`;
}
