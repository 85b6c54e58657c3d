import {
  buildCell,
  buildFeature,
  buildTestArchive,
  getGridCoordinates,
} from '../../tests/support/chartFixtures';
import { ALL_LAYERS, createViewport } from '../../tests/support/chartViewports';

const MISSING_GLOBALS = ['TextDecoder', 'DecompressionStream', 'Response', 'structuredClone'];

it('reads a chart without the browser globals that Hermes lacks', async () => {
  const name = 'Puerto del Año Nuevo';
  const readRange = await buildTestArchive(buildCell([buildFeature('BUAARE', { OBJNAM: name })]));
  MISSING_GLOBALS.forEach(globalName => delete globalThis[globalName]);
  jest.resetModules();

  const chart = await require('./chartArchive').openChartArchive(readRange);
  const scene = await chart.loadScene(createViewport(getGridCoordinates(0, 0), 14), ALL_LAYERS);

  expect(scene.markers).toMatchObject([{ feature: { name } }]);
});
