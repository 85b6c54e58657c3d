import type { Polygon } from 'geojson';

/** The import takes only the path of a zone's URL, so this host is never contacted. */
const ZONE_ORIGIN = 'https://weather.sternlight.test';

export const OBSERVATIONS_HEADER = [
  '#STN LAT LON YYYY MM DD hh mm WDIR WSPD GST WVHT DPD ATMP WTMP',
  '#text deg deg yr mo day hr mn degT m/s m/s m sec degC degC',
].join('\n');

export interface AlertFeatureFields {
  id: string;
  event: string;
  sentAt: number;
  endsAt: number;
  description: string;
  instruction?: string;
  areaDesc?: string;
  status?: string;
  messageType?: string;
  /** The action and event of a VTEC code, such as `NEW.KSTL.SC.Y.0001`. */
  vtec?: string;
  referenceIds?: string[];
  zonePaths?: string[];
  geometry?: Polygon | null;
}

/** Returns the GeoJSON polygon of an open ring of `[lat, lon]` pairs. */
export function createPolygon(vertices: [number, number][]): Polygon {
  const ring = [...vertices, vertices[0]].map(([lat, lon]) => [lon, lat]);
  return { type: 'Polygon', coordinates: [ring] };
}

/** Returns one feature of the NWS alerts API. */
export function createAlertFeature({
  sentAt,
  endsAt,
  vtec,
  referenceIds = [],
  zonePaths = [],
  geometry = null,
  ...properties
}: AlertFeatureFields): { type: 'Feature'; geometry: Polygon | null; properties: object } {
  return {
    type: 'Feature',
    geometry,
    properties: {
      status: 'Actual',
      messageType: 'Alert',
      senderName: 'Sternlight sample feed',
      sent: new Date(sentAt).toISOString(),
      expires: new Date(endsAt).toISOString(),
      affectedZones: zonePaths.map(path => `${ZONE_ORIGIN}${path}`),
      references: referenceIds.map(identifier => ({ identifier })),
      parameters: vtec ? { VTEC: [`/O.${vtec}.000000T0000Z-000000T0000Z/`] } : {},
      ...properties,
    },
  };
}
