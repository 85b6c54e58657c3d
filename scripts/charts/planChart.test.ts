import {
  buildCell,
  buildFeature,
  buildPoint,
  buildRectangle,
  buildTestChart,
  getGridCoordinates,
} from '../../tests/support/chartFixtures';
import { findSurfaces } from '../../tests/support/chartQueries';
import { ALL_LAYERS, createViewport } from '../../tests/support/chartViewports';
import { planChart, summarizeCell } from './planChart';
import { unprojectPoint } from './units';
import { WORLD_BOUNDS } from './updateCharts';

const CENTER = getGridCoordinates(0, 0);
const OVERVIEW = { scale: 200_000, radius: 300, depthM: 0 };

async function loadCenterScene(...cells) {
  return (await buildTestChart(...cells)).loadScene(createViewport(CENTER, 13), ALL_LAYERS);
}

function listPlaceLatitudes(...cells) {
  const plan = planChart(
    cells.map((cell, index) => summarizeCell(String(index), cell, WORLD_BOUNDS)),
  );
  return plan.placeNames.map(({ position }) => unprojectPoint(position).lat);
}

it('shows the most detailed cell inside its coverage', async () => {
  const scene = await loadCenterScene(buildCell([], OVERVIEW), buildCell([]));

  expect(findSurfaces(scene, CENTER)).toEqual([{ kind: 'depth', minDepthFt: 60 }]);
});

it('shows the overview cell outside the detailed one', async () => {
  const scene = await loadCenterScene(buildCell([], OVERVIEW), buildCell([]));

  expect(findSurfaces(scene, getGridCoordinates(0, 200))).toEqual([
    { kind: 'depth', minDepthFt: 0 },
  ]);
});

it("omits the overview cell's buoy inside the detailed cell", async () => {
  const scene = await loadCenterScene(buildCell([buildFeature('BOYLAT')], OVERVIEW), buildCell([]));

  expect(scene.markers).toEqual([]);
});

it('ignores a cancelled cell', async () => {
  const scene = await loadCenterScene(
    buildCell([], OVERVIEW),
    buildCell([], { isCancelled: true }),
  );

  expect(findSurfaces(scene, CENTER)).toEqual([{ kind: 'depth', minDepthFt: 0 }]);
});

it('lists a place in two cells once, at its position in the detailed cell', () => {
  const latitudes = listPlaceLatitudes(
    buildCell([buildFeature('BUAARE', { OBJNAM: 'Portville' }, buildPoint(0, 80))], OVERVIEW),
    buildCell([buildFeature('BUAARE', { OBJNAM: 'Portville' }, buildPoint(0, 0))]),
  );

  expect(latitudes).toEqual([expect.closeTo(CENTER.lat, 4)]);
});

it('names an island at its centre when the detailed cell holds only a part of it', () => {
  const latitudes = listPlaceLatitudes(
    buildCell(
      [buildFeature('LNDARE', { OBJNAM: 'Gull Island' }, buildRectangle(80, 80, 200, 200))],
      OVERVIEW,
    ),
    buildCell([
      buildFeature('LNDARE', { OBJNAM: 'Gull Island' }, buildRectangle(80, 80, 100, 100)),
    ]),
  );

  expect(latitudes).toEqual([expect.closeTo(getGridCoordinates(140, 140).lat, 3)]);
});
