import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import { isEqual, range, sortBy } from 'es-toolkit';

import { openChartArchive } from '../../domain/charts/chartArchive';
import {
  MAX_MARKER_COUNT,
  MAX_SHAPE_COUNT,
  MAX_VERTEX_COUNT,
} from '../../domain/charts/chartScene';
import { buildArchive } from '../../scripts/charts/buildArchive';
import {
  ARCHIVE_FILE_NAME,
  CHART_CACHE_DIRECTORY,
  ENC_DIRECTORY,
} from '../../scripts/charts/chartPaths';
import { createFileRangeReader } from '../../scripts/charts/createFileRangeReader';
import { SURFACES } from '../../scripts/charts/features/chartContent';
import { extractSurfaces } from '../../scripts/charts/features/surfaces';
import { isPointInRegion } from '../../scripts/charts/geometry';
import { filterCellsByBounds, listCells } from '../../scripts/charts/source/encArchive';
import { readCell } from '../../scripts/charts/source/readCell';
import { projectPosition } from '../../scripts/charts/units';
import { countOverlaps, findSurfaces } from '../support/chartQueries';
import { ALL_LAYERS, countVertices, createViewport } from '../support/chartViewports';

const BUILD_TIMEOUT_MS = 600_000;
const RADIUS_DEG = 0.016;
const MAX_HARBOR_SCALE = 40_000;

const HARBORS = [
  { state: 'CA', lat: 37.84, lon: -122.45 },
  { state: 'NY', lat: 40.69, lon: -74.03 },
  { state: 'FL', lat: 25.76, lon: -80.16 },
  { state: 'IL', lat: 41.88, lon: -87.6 },
];

const chartsByState = {};
let outputDirectory;

async function buildHarborChart({ state, lat, lon }) {
  const bounds = {
    west: lon - RADIUS_DEG,
    south: lat - RADIUS_DEG,
    east: lon + RADIUS_DEG,
    north: lat + RADIUS_DEG,
  };
  const sources = filterCellsByBounds(
    await listCells(path.join(ENC_DIRECTORY, `${state}_ENCs.zip`)),
    bounds,
  );
  await buildArchive(
    { sources, bounds, build: { states: [], inputHash: '' } },
    {
      outputDirectory: path.join(outputDirectory, state),
      cacheDirectory: CHART_CACHE_DIRECTORY,
      awaitTasks: (_, tasks) => Promise.all(tasks),
    },
  );
  const archivePath = path.join(outputDirectory, state, ARCHIVE_FILE_NAME);
  return { sources, archive: await openChartArchive(createFileRangeReader(archivePath)) };
}

/** Returns a grid of positions, each with its index in `SURFACES` from the most detailed cell. */
async function sampleSourceSurfaces({ state, lat, lon }) {
  const cells = await Promise.all(
    chartsByState[state].sources.map(source => readCell(source, CHART_CACHE_DIRECTORY)),
  );
  const surfacesByCell = sortBy(cells, ['scale'])
    .filter(cell => !cell.isCancelled && cell.scale <= MAX_HARBOR_SCALE)
    .map(cell => extractSurfaces(cell.features));
  return range(600).map(index => {
    const position = {
      lat: lat + (Math.floor(index / 20) - 14.3) * 0.00097,
      lon: lon + ((index % 20) - 9.3) * 0.00083,
    };
    const point = projectPosition([position.lon, position.lat]);
    const containsPoint = region => isPointInRegion(point, region);
    const surfaces = surfacesByCell.find(regions => regions.some(containsPoint));
    return { position, surfaceIndex: surfaces.findIndex(containsPoint) };
  });
}

beforeAll(async () => {
  await mkdir(CHART_CACHE_DIRECTORY, { recursive: true });
  outputDirectory = await mkdtemp(path.join(CHART_CACHE_DIRECTORY, 'test-'));
  for (const harbor of HARBORS) {
    chartsByState[harbor.state] = await buildHarborChart(harbor);
  }
}, BUILD_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true }));

it.each([
  ['Raccoon Strait Lighted Buoy 1', 37.84382, -122.45334, '1', ['green'], 'Fl G 4s'],
  [
    'Harding Rock Light Buoy HR',
    37.83799,
    -122.44604,
    'HR',
    ['red', 'green', 'red'],
    'Fl(2+1) R 6s',
  ],
])('shows %s', async (name, lat, lon, number, colors, characteristic) => {
  const scene = await chartsByState.CA.archive.loadScene(
    createViewport({ lat, lon }, 14),
    ALL_LAYERS,
  );

  expect(scene.markers.filter(({ feature }) => feature.name === name)).toMatchObject([
    {
      coordinate: { latitude: expect.closeTo(lat, 4), longitude: expect.closeTo(lon, 4) },
      feature: { structure: 'buoy', number, colors, light: { characteristic } },
    },
  ]);
});

it('names the lighthouse at the entrance of Chicago Harbor', async () => {
  const viewport = createViewport({ lat: 41.889, lon: -87.591 }, 14);

  const { markers } = await chartsByState.IL.archive.loadScene(viewport, ALL_LAYERS);

  expect(markers.map(({ feature }) => feature.name)).toContain('Chicago Harbor Light');
});

describe.each(HARBORS)('the harbor in $state', harbor => {
  let samples;

  beforeAll(async () => {
    samples = await sampleSourceSurfaces(harbor);
  }, BUILD_TIMEOUT_MS);

  describe.each([10, 13, 15])('at zoom %d', zoom => {
    let scene;

    beforeAll(async () => {
      scene = await chartsByState[harbor.state].archive.loadScene(
        createViewport(harbor, zoom),
        ALL_LAYERS,
      );
    });

    it('covers each position with exactly one area', () => {
      expect(samples.filter(({ position }) => findSurfaces(scene, position).length !== 1)).toEqual(
        [],
      );
    });

    it('shows no position deeper than its source', () => {
      const deeperSamples = samples.filter(({ position, surfaceIndex }) => {
        const [shownSurface] = findSurfaces(scene, position);
        return SURFACES.findIndex(surface => isEqual(surface, shownSurface)) > surfaceIndex;
      });

      expect(deeperSamples).toEqual([]);
    });

    it('overlaps no symbol or label', () => {
      expect(countOverlaps(scene, zoom)).toBe(0);
    });

    it('stays within the budget', () => {
      expect(scene.areas.length + scene.lines.length).toBeLessThanOrEqual(MAX_SHAPE_COUNT);
      expect(countVertices(scene)).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
      expect(scene.markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    });
  });
});
