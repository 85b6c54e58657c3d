import type {
  ChartAid,
  ChartHazard,
  ChartLineKind,
  ChartPointFeature,
  ChartZone,
} from '../../../domain/charts/chartFeatures';

export interface LegendEntry {
  title: string;
  subtitle: string;
  sample: ChartPointFeature | ChartLineKind;
}

function createAid(fields: Partial<ChartAid>): ChartAid {
  return {
    kind: 'aid',
    structure: 'buoy',
    shape: null,
    colors: [],
    hasVerticalStripes: false,
    name: null,
    number: null,
    light: null,
    fogSignal: null,
    ...fields,
  };
}

function createHazard(type: ChartHazard['type']): ChartHazard {
  return { kind: 'hazard', type, name: null, depthFt: null, description: null };
}

function createZone(type: ChartZone['type']): ChartZone {
  return { kind: 'zone', type, name: null, description: null };
}

/** The sides are those of IALA region B, which includes the United States. */
export const AID_ENTRIES: LegendEntry[] = [
  {
    title: 'Red buoy',
    subtitle: 'Even numbers. On your right coming from sea.',
    sample: createAid({ shape: 'nun', colors: ['red'] }),
  },
  {
    title: 'Green buoy',
    subtitle: 'Odd numbers. On your left coming from sea.',
    sample: createAid({ shape: 'can', colors: ['green'] }),
  },
  {
    title: 'Junction buoy',
    subtitle: 'The top color marks the main channel.',
    sample: createAid({ shape: 'pillar', colors: ['red', 'green', 'red'] }),
  },
  {
    title: 'Safe water buoy',
    subtitle: 'Mid-channel, or the approach from sea.',
    sample: createAid({
      shape: 'sphere',
      colors: ['red', 'white'],
      hasVerticalStripes: true,
    }),
  },
  {
    title: 'Special buoy',
    subtitle: 'Marks an anchorage, cable or instrument.',
    sample: createAid({ shape: 'pillar', colors: ['yellow'] }),
  },
  {
    title: 'Regulatory buoy',
    subtitle: 'Marks a danger, speed limit or closed area.',
    sample: createAid({ shape: 'can', colors: ['white', 'orange'] }),
  },
  {
    title: 'Beacon',
    subtitle: 'Fixed on a post. A flare means it is lit.',
    sample: createAid({
      structure: 'beacon',
      shape: 'triangle',
      colors: ['red'],
      light: { characteristic: 'Fl R 4s', color: 'red' },
    }),
  },
  {
    title: 'Light',
    subtitle: 'On a lighthouse, pier or bridge.',
    sample: createAid({ structure: 'light', light: { characteristic: 'Fl 5s', color: 'white' } }),
  },
];

export const HAZARD_ENTRIES: LegendEntry[] = [
  { title: 'Wreck', subtitle: 'Zoom in or tap it for its depth.', sample: createHazard('wreck') },
  { title: 'Rock', subtitle: 'Under water, awash or exposed.', sample: createHazard('rock') },
  {
    title: 'Obstruction',
    subtitle: 'Piles, snags or debris.',
    sample: createHazard('obstruction'),
  },
  { title: 'Foul area', subtitle: 'Many hazards close together.', sample: 'foulArea' },
  {
    title: 'Restricted area',
    subtitle: 'Limits on entry, anchoring or speed.',
    sample: createZone('restrictedArea'),
  },
];

export const TRAFFIC_ENTRIES: LegendEntry[] = [
  {
    title: 'Shipping lane',
    subtitle: 'The arrow shows which way ships go.',
    sample: { kind: 'laneArrow', bearingDeg: 60 },
  },
  { title: 'Ferry route', subtitle: 'Expect fast ferries.', sample: 'ferryRoute' },
  { title: 'Anchorage', subtitle: 'Vessels may be at anchor.', sample: createZone('anchorage') },
];
