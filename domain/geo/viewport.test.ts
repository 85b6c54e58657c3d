import {
  calculateMetersPerPoint,
  calculateViewport,
  calculateViewportShift,
  fitCamera,
  projectToWorld,
  unprojectFromWorld,
} from './viewport';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const FRAME = { width: 400, height: 800, padding: NO_INSETS };
const ORIGIN = { lat: 0, lon: 0 };

describe('projectToWorld', () => {
  it('puts Alcatraz in tile 655, 1582 at zoom 12', () => {
    const { x, y } = projectToWorld({ lat: 37.8267, lon: -122.4228 }, 12);

    expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([655, 1582]);
  });

  it('is inverted by unprojectFromWorld', () => {
    const coordinates = unprojectFromWorld(projectToWorld({ lat: -41.3, lon: 174.8 }, 9), 9);

    expect(coordinates).toEqual({ lat: expect.closeTo(-41.3, 9), lon: expect.closeTo(174.8, 9) });
  });
});

describe('calculateViewport', () => {
  it('includes the area under the padding', () => {
    const frame = { ...FRAME, padding: { ...NO_INSETS, bottom: 400 } };

    const { north, south } = calculateViewport({ center: ORIGIN, zoom: 12 }, frame);

    expect(south / north).toBeCloseTo(-3);
  });
});

describe('calculateMetersPerPoint', () => {
  it('gives half the equatorial 38.2 m at latitude 60 and zoom 12', () => {
    const viewport = calculateViewport({ center: { lat: 60, lon: 5 }, zoom: 12 }, FRAME);

    expect(calculateMetersPerPoint(viewport)).toBeCloseTo(19.11, 2);
  });
});

describe('calculateViewportShift', () => {
  it('measures a pan in screen points', () => {
    const from = calculateViewport({ center: ORIGIN, zoom: 8 }, FRAME);
    const to = calculateViewport({ center: { lat: 0, lon: 360 / 256 }, zoom: 8 }, FRAME);

    expect(calculateViewportShift(from, to)).toBeCloseTo(256);
  });
});

describe('fitCamera', () => {
  it('puts the outermost points on an asymmetric margin', () => {
    const points = [
      { lat: 38, lon: -122 },
      { lat: 37, lon: -122 },
    ];

    const camera = fitCamera(points, FRAME, { ...NO_INSETS, top: 100, bottom: 200 }, 15);

    const top = projectToWorld(camera.center, camera.zoom).y - FRAME.height / 2;
    const offsets = points.map(point => Math.round(projectToWorld(point, camera.zoom).y - top));
    expect(offsets).toEqual([100, 600]);
  });

  it('uses maxZoom for identical points', () => {
    expect(fitCamera([ORIGIN, ORIGIN], FRAME, NO_INSETS, 15).zoom).toBe(15);
  });

  it('frames points on both sides of the antimeridian by the short way', () => {
    const points = [
      { lat: -17, lon: 179.99 },
      { lat: -17, lon: -179.97 },
    ];

    expect(fitCamera(points, FRAME, NO_INSETS, 15).center.lon).toBeCloseTo(-179.99, 5);
  });

  it('returns a finite zoom when the margin exceeds the frame', () => {
    const margin = { top: 500, right: 500, bottom: 500, left: 500 };

    const { zoom } = fitCamera([ORIGIN, { lat: 1, lon: 1 }], FRAME, margin, 15);

    expect(Number.isFinite(zoom)).toBe(true);
  });
});
