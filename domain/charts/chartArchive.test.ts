import { mapValues, range } from 'es-toolkit';

import {
  buildCell,
  buildFeature,
  buildPoint,
  buildRectangle,
  buildSounding,
  buildTestArchive,
  buildTestChart,
  getGridCoordinates,
} from '../../tests/support/chartFixtures';
import { countOverlaps, findSurfaces } from '../../tests/support/chartQueries';
import { ALL_LAYERS, createViewport } from '../../tests/support/chartViewports';
import { openChartArchive } from './chartArchive';
import { EMPTY_CHART_SCENE, MAX_MARKER_COUNT, MAX_SHAPE_COUNT } from './chartScene';
import { listTileAddresses } from './visibleTiles';

const CENTER = getGridCoordinates(0, 0);
const NO_LAYERS = mapValues(ALL_LAYERS, () => false);

describe('a chart of one island and one buoy', () => {
  let chart;

  beforeAll(async () => {
    chart = await buildTestChart(
      buildCell([
        buildFeature('LNDARE', { OBJNAM: 'Año Nuevo Island' }, buildRectangle(-30, -70, 30, -30)),
        buildFeature('BOYLAT', { OBJNAM: 'Inlet Lighted Buoy 2', COLOUR: ['3'] }),
        buildFeature('LIGHTS', { LITCHR: 2, COLOUR: ['3'], SIGPER: 4 }),
        buildFeature('ACHARE', {}, buildRectangle(-90, 20, -20, 90)),
        buildFeature('RESARE', {}, buildRectangle(20, 20, 90, 90)),
      ]),
    );
  });

  it('has the issue date and origin of its cell', () => {
    expect(chart.metadata).toMatchObject({
      issuedAt: Date.UTC(2026, 0, 15, 12),
      origin: expect.stringContaining('NOAA'),
    });
  });

  it.each([
    ['full', 17],
    ['partial', 13],
  ])('reports %s coverage at zoom %d, with every layer off', async (expectedCoverage, zoom) => {
    const scene = await chart.loadScene(createViewport(CENTER, zoom), NO_LAYERS);

    expect(scene).toEqual({ areas: [], lines: [], markers: [], coverage: expectedCoverage });
  });

  it('has an empty scene outside its coverage', async () => {
    const scene = await chart.loadScene(createViewport({ lat: 2, lon: 2 }, 13), ALL_LAYERS);

    expect(scene).toEqual(EMPTY_CHART_SCENE);
  });

  it.each([
    ['traffic', 'anchorage'],
    ['hazards', 'restrictedArea'],
  ])('shows only the zones of the %s layer', async (layer, expectedType) => {
    const { lines, markers } = await chart.loadScene(createViewport(CENTER, 14), {
      ...NO_LAYERS,
      [layer]: true,
    });

    expect(new Set(lines.map(({ kind }) => kind))).toEqual(new Set([expectedType]));
    expect(markers).toMatchObject([{ feature: { type: expectedType } }]);
  });

  it.each([
    [12, undefined],
    [13, '"2"'],
    [14, '"2"\nFl R 4s'],
  ])('labels the buoy at zoom %d with %j', async (zoom, expectedText) => {
    const { markers } = await chart.loadScene(createViewport(CENTER, zoom), {
      ...NO_LAYERS,
      aids: true,
    });

    expect(markers[0].label?.text).toBe(expectedText);
  });

  it('breaks a long name with an accent into two lines', async () => {
    const { markers } = await chart.loadScene(createViewport(CENTER, 14), {
      ...NO_LAYERS,
      placeNames: true,
    });

    expect(markers[0].label.text).toBe('Año Nuevo\nIsland');
  });

  it('returns the same area object for a second scene', async () => {
    const firstScene = await chart.loadScene(createViewport(CENTER, 13), ALL_LAYERS);

    const secondScene = await chart.loadScene(createViewport(CENTER, 13.1), ALL_LAYERS);

    expect(firstScene.areas).toContain(secondScene.areas[0]);
  });

  it('enlarges its last tiles beyond the highest zoom of its cell', async () => {
    const scene = await chart.loadScene(createViewport(CENTER, 19), ALL_LAYERS);

    expect(findSurfaces(scene, CENTER)).toEqual([{ kind: 'depth', minDepthFt: 60 }]);
  });
});

describe('a chart of 800 islets, each with a buoy and a sounding', () => {
  const origins = range(-180, 180, 18).flatMap(x => range(-360, 360, 18).map(y => [x, y]));
  let scene;

  beforeAll(async () => {
    const features = origins.flatMap(([x, y], index) => [
      buildFeature('LNDARE', { OBJNAM: `Islet ${index}` }, buildRectangle(x, y, x + 4, y + 4)),
      buildFeature('BOYLAT', { OBJNAM: `Buoy ${index}` }, buildPoint(x + 8, y + 8)),
      buildSounding(x + 11, y + 11, 20),
    ]);
    const chart = await buildTestChart(buildCell(features, { radius: 400 }));
    scene = await chart.loadScene(createViewport(CENTER, 14), ALL_LAYERS);
  });

  it('stays within the shape budget', () => {
    expect(scene.areas.length + scene.lines.length).toBeLessThanOrEqual(MAX_SHAPE_COUNT);
  });

  it('shows no islet as water', () => {
    const kinds = origins.map(
      ([x, y]) => findSurfaces(scene, getGridCoordinates(x + 2, y + 2))[0]?.kind,
    );

    expect(new Set(kinds)).toEqual(new Set(['land']));
  });

  it('stays within the marker budget', () => {
    expect(scene.markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  });

  it('overlaps no symbol or label', () => {
    expect(countOverlaps(scene, 14)).toBe(0);
  });
});

describe('labels', () => {
  async function loadLabels(features, zoom) {
    const chart = await buildTestChart(buildCell(features));
    const { markers } = await chart.loadScene(createViewport(CENTER, zoom), ALL_LAYERS);
    return markers.map(({ label }) => label?.text);
  }

  it("keeps an aid's number where its light characteristic does not fit", async () => {
    const buoys = [0, 24].flatMap((x, index) => [
      buildFeature('BOYLAT', { OBJNAM: `Buoy ${index + 1}` }, buildPoint(x, 0)),
      buildFeature('LIGHTS', { LITCHR: 2, SIGPER: 4 }, buildPoint(x, 0)),
    ]);

    expect(await loadLabels(buoys, 14.3)).toEqual(['"1"\nFl 4s', '"2"']);
  });

  it.each([
    [3, '9 ft'],
    [-0.4, 'Dries 2 ft'],
    [undefined, undefined],
  ])('labels a wreck at a depth of %s m with %j', async (VALSOU, expectedText) => {
    expect(await loadLabels([buildFeature('WRECKS', { VALSOU })], 14)).toEqual([expectedText]);
  });
});

it('loads a scene after a read has failed once', async () => {
  const readRange = jest.fn(await buildTestArchive(buildCell([])));
  const chart = await openChartArchive(readRange);
  readRange.mockRejectedValueOnce(new Error('Read failed'));
  await expect(chart.loadScene(createViewport(CENTER, 17), ALL_LAYERS)).rejects.toThrow();

  const scene = await chart.loadScene(createViewport(CENTER, 17), ALL_LAYERS);

  expect(scene.coverage).toBe('full');
});

it('lists the tiles on both sides of the antimeridian', () => {
  const addresses = listTileAddresses({ west: 179, south: 1, east: -179, north: 2 }, 3);

  expect(addresses.map(({ x }) => x)).toEqual([7, 8]);
});

it('rejects a file that is not a chart archive', async () => {
  await expect(openChartArchive(async () => new ArrayBuffer(200))).rejects.toThrow('PMTiles');
});
