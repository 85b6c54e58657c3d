import type { ChartAid, ChartHazard, ChartPointFeature } from '../../domain/charts/chartFeatures';
import type { ChartMarker, ChartScene } from '../../domain/charts/chartScene';

export const BUOY: ChartAid = {
  kind: 'aid',
  structure: 'buoy',
  shape: 'can',
  colors: ['green'],
  hasVerticalStripes: false,
  name: 'Test Shoal Buoy 3',
  number: '3',
  light: { characteristic: 'Fl G 6s', color: 'green' },
  fogSignal: null,
};

export const WRECK: ChartHazard = {
  kind: 'hazard',
  type: 'wreck',
  name: null,
  depthFt: null,
  description: null,
};

export function buildChartMarker(feature: ChartPointFeature, latitude = 37.84): ChartMarker {
  const coordinate = { latitude, longitude: -122.43 };
  return { id: `${feature.kind}:${latitude}`, feature, coordinate, symbolSize: 18, label: null };
}

const RING = [
  { latitude: 37.82, longitude: -122.44 },
  { latitude: 37.84, longitude: -122.44 },
  { latitude: 37.84, longitude: -122.42 },
];

/** Returns new objects on each call, as a scene from newly decoded tiles does. */
export function buildChartScene(): ChartScene {
  return {
    areas: [
      { id: 'area', surface: { kind: 'depth', minDepthFt: 30 }, coordinates: RING, holes: [] },
    ],
    lines: [{ id: 'line', kind: 'restrictedArea', coordinates: RING }],
    markers: [buildChartMarker(BUOY)],
    coverage: 'full',
  };
}
