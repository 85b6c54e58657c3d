import { SURFACES } from './chartContent';
import { convertToFeet, findSurfaceIndex } from './depths';

it.each([
  [1.8, 5],
  [3, 9],
  [3.048, 10],
  [-0.4, -2],
])('rounds %d m down to %d ft', (depthM, expectedFt) => {
  expect(convertToFeet(depthM)).toBe(expectedFt);
});

it.each([
  [undefined, { kind: 'unsurveyed' }],
  [-1.2, { kind: 'drying' }],
  [1.7, { kind: 'depth', minDepthFt: 0 }],
  [1.8, { kind: 'depth', minDepthFt: 6 }],
  [5, { kind: 'depth', minDepthFt: 12 }],
  [18.2, { kind: 'depth', minDepthFt: 60 }],
])('classifies an area with a shallow limit of %s m as %j', (minDepthM, expectedSurface) => {
  expect(SURFACES[findSurfaceIndex(minDepthM)]).toEqual(expectedSurface);
});
