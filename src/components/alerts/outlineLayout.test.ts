import { range } from 'es-toolkit';

import { encodePolygon } from '../../../domain/alerts/outline';
import { ALERT_OUTLINE_BUDGET } from '../chart/overlayBudgets';
import { layOutOutlines } from './outlineLayout';

const TOLERANCE_DEG = 0.000001;

function buildCircularArea(key, { severity = 'warning', radiusDeg = 1, vertexCount = 8 } = {}) {
  const ring = range(vertexCount + 1).map(index => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return { lat: radiusDeg * Math.sin(angle), lon: radiusDeg * Math.cos(angle) };
  });
  return { key, alert: { severity }, polygon: encodePolygon([ring]) };
}

const CROWDED_AREAS = range(100).map(index => buildCircularArea(`zone${index}`));

function listRingKeys(areas) {
  return layOutOutlines(areas, TOLERANCE_DEG).rings.map(({ key }) => key);
}

describe('layOutOutlines', () => {
  it.each([
    [30, true],
    [31, false],
  ])('with %i areas sets hasHalos to %s', (areaCount, expected) => {
    const areas = CROWDED_AREAS.slice(0, areaCount);

    expect(layOutOutlines(areas, TOLERANCE_DEG).hasHalos).toBe(expected);
  });

  it('limits the rings to the shape budget', () => {
    expect(listRingKeys(CROWDED_AREAS)).toHaveLength(ALERT_OUTLINE_BUDGET.shapeCount);
  });

  it('keeps a small severe area among too many larger warnings', () => {
    const tornadoArea = buildCircularArea('tornado', { severity: 'severe', radiusDeg: 0.1 });

    expect(listRingKeys([...CROWDED_AREAS, tornadoArea])).toContain('tornado:0');
  });

  it('omits the smallest of too many equally severe areas', () => {
    const creekArea = buildCircularArea('creek', { radiusDeg: 0.1 });

    expect(listRingKeys([creekArea, ...CROWDED_AREAS])).not.toContain('creek:0');
  });

  it('simplifies a ring that exceeds the vertex budget', () => {
    const area = buildCircularArea('sound', { radiusDeg: 5, vertexCount: 6000 });

    const [ring] = layOutOutlines([area], TOLERANCE_DEG).rings;

    expect(ring.coordinates.length).toBeLessThanOrEqual(ALERT_OUTLINE_BUDGET.vertexCount);
  });
});
