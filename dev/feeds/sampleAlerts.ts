import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { createAlertFeature, createPolygon, type AlertFeatureFields } from './feedFormats';
import { BAY_ZONE_PATH, OCEAN_ZONE_PATH } from './sampleZones';

const UPDATE_INTERVAL_MS = 30 * MINUTE_MS;

type SampleAlert = Omit<AlertFeatureFields, 'sentAt' | 'endsAt'> & { durationMs: number };

const SAMPLE_ALERTS: SampleAlert[] = [
  {
    id: 'squall',
    event: 'Special Marine Warning',
    vtec: 'CON.XDEV.MA.W.0001',
    durationMs: 75 * MINUTE_MS,
    areaDesc: 'The Golden Gate and the central Bay to Alcatraz',
    // prettier-ignore
    geometry: createPolygon([[37.79, -122.56], [37.822, -122.53], [37.843, -122.425], [37.836, -122.405], [37.811, -122.42], [37.806, -122.49]]),
    description: [
      'A squall line 6 nm west of Point Bonita is moving east at 20 knots.',
      'HAZARD...Waterspouts and gusts to 40 knots.',
      'IMPACT...Sudden gusts and steep waves can capsize kayaks and small boats.',
    ].join('\n\n'),
    instruction: 'Put on life jackets and head for the nearest harbor until the squall has passed.',
  },
  {
    id: 'bay-wind',
    event: 'Small Craft Advisory',
    vtec: 'CON.XDEV.SC.Y.0001',
    durationMs: 9 * HOUR_MS,
    areaDesc: 'Central San Francisco Bay',
    zonePaths: [BAY_ZONE_PATH],
    description: [
      '* WHAT...West winds 15 to 25 kt, with steep chop on the ebb.',
      '* IMPACTS...The roughest water will be between the Golden Gate and Treasure Island.',
    ].join('\n\n'),
    instruction: 'Reef early. Paddlers and small open boats should stay in sheltered water.',
  },
  {
    id: 'ocean-gale',
    event: 'Gale Warning',
    vtec: 'CON.XDEV.GL.W.0001',
    durationMs: 14 * HOUR_MS,
    areaDesc: 'The Gulf of the Farallones and the San Francisco Bar',
    zonePaths: [OCEAN_ZONE_PATH],
    description: '* WHAT...Northwest winds 30 to 40 kt, and seas building to 12 ft.',
    instruction: 'Do not cross the bar until the wind and seas have eased.',
  },
];

/** Returns the alert feed at `now`. Every half hour, updates with new ids replace the messages. */
export function createSampleAlerts(now: number): object {
  const sentAt = now - (now % UPDATE_INTERVAL_MS);
  const features = SAMPLE_ALERTS.map(({ id, durationMs, ...fields }) =>
    createAlertFeature({
      ...fields,
      id: `${id}.${sentAt}`,
      messageType: 'Update',
      referenceIds: [`${id}.${sentAt - UPDATE_INTERVAL_MS}`],
      sentAt,
      endsAt: sentAt + durationMs,
    }),
  );
  return { type: 'FeatureCollection', features };
}
