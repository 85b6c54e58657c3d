import {
  buildCell,
  buildFeature,
  buildRectangle,
  buildSounding,
  buildTestChart,
  getGridCoordinates,
} from '../../../tests/support/chartFixtures';
import { findSurfaces } from '../../../tests/support/chartQueries';
import { ALL_LAYERS, createViewport } from '../../../tests/support/chartViewports';

const CENTER = getGridCoordinates(0, 0);

async function loadCenterScene(features, zoom) {
  return (await buildTestChart(buildCell(features, { radius: 200 }))).loadScene(
    createViewport(CENTER, zoom),
    ALL_LAYERS,
  );
}

it('keeps a shoal that is smaller than a pixel', async () => {
  const shoal = buildFeature('DEPARE', { DRVAL1: 1.8 }, buildRectangle(-1, -1, 1, 1));

  const scene = await loadCenterScene([shoal], 11);

  expect(findSurfaces(scene, CENTER)).toEqual([{ kind: 'depth', minDepthFt: 6 }]);
});

it('merges a small deep area into the shoal around it', async () => {
  const shoalParts = [
    buildRectangle(-50, -50, -5, 50),
    buildRectangle(5, -50, 50, 50),
    buildRectangle(-5, -50, 5, -5),
    buildRectangle(-5, 5, 5, 50),
  ].map(geometry => buildFeature('DEPARE', { DRVAL1: 3.6 }, geometry));

  const scene = await loadCenterScene(shoalParts, 13);

  expect(findSurfaces(scene, CENTER)).toEqual([{ kind: 'depth', minDepthFt: 12 }]);
});

it('shows a lake as water of unknown depth', async () => {
  const land = buildFeature('LNDARE', {}, buildRectangle(-50, -50, 50, 50));
  const lake = buildFeature('LAKARE', {}, buildRectangle(-20, -20, 20, 20));

  const scene = await loadCenterScene([land, lake], 13);

  expect(findSurfaces(scene, CENTER)).toEqual([{ kind: 'unsurveyed' }]);
});

it('draws no coastline along the edges of tiles or of the chart', async () => {
  const land = buildFeature('LNDARE', {}, buildRectangle(-200, -200, 200, 200));

  const { areas, lines } = await loadCenterScene([land], 14);

  expect(areas.length).toBeGreaterThan(1);
  expect(lines).toEqual([]);
});

it('draws a contour only where two depth bands meet', async () => {
  const westernHalf = buildFeature('DEPARE', { DRVAL1: 1.8 }, buildRectangle(-200, -200, 0, 200));

  const { lines } = await loadCenterScene([westernHalf], 14);

  const longitudes = lines.flatMap(({ coordinates }) =>
    coordinates.map(({ longitude }) => longitude.toFixed(3)),
  );
  expect(new Set(longitudes)).toEqual(new Set([CENTER.lon.toFixed(3)]));
});

it('keeps the shallowest of soundings that are close together', async () => {
  const soundings = [buildSounding(-20, 0, 25), buildSounding(0, 0, 21), buildSounding(20, 0, 30)];

  const { markers } = await loadCenterScene(soundings, 13);

  expect(markers.map(({ feature }) => feature)).toEqual([{ kind: 'sounding', depthFt: 68 }]);
});
