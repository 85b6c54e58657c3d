import { range } from 'es-toolkit';

import { EMPTY_CHART_SCENE } from '../../../domain/charts/chartScene';
import { reserveOverlayBudgets } from './overlayBudgets';

const LIVE_OVERLAYS = { weather: true, traffic: true };

function buildShapes(shapeCount, verticesPerShape) {
  return range(shapeCount).map(id => ({ id, coordinates: range(verticesPerShape), holes: [] }));
}

describe('reserveOverlayBudgets', () => {
  const fullScene = {
    ...EMPTY_CHART_SCENE,
    areas: buildShapes(300, 4),
    lines: buildShapes(100, 2),
  };

  it('keeps a full scene while weather and traffic are off', () => {
    expect(reserveOverlayBudgets(fullScene, { weather: false, traffic: false })).toEqual(fullScene);
  });

  it('frees 80 shapes of a full scene by omitting its last lines', () => {
    const scene = reserveOverlayBudgets(fullScene, LIVE_OVERLAYS);

    expect(scene).toEqual({ ...fullScene, lines: fullScene.lines.slice(0, 20) });
  });

  it('frees the vertices of the overlays', () => {
    const scene = { ...EMPTY_CHART_SCENE, lines: buildShapes(15, 1000) };

    expect(reserveOverlayBudgets(scene, LIVE_OVERLAYS).lines).toHaveLength(12);
  });
});
