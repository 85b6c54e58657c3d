import { buildTrack } from '../../tests/support/tripBuilders';
import { encodeThumbnailPath, projectThumbnailPath } from './thumbnail';

it('encodes a 72-hour track within the 1,000 characters that the rules allow', () => {
  expect(encodeThumbnailPath(buildTrack(17_280)).length).toBeLessThan(1000);
});

it('projects an eastward course across the antimeridian from left to right', () => {
  const path = encodeThumbnailPath([
    { lat: -17, lon: 179.99 },
    { lat: -17, lon: -179.99 },
  ]);

  const [[startX], [endX]] = projectThumbnailPath(path, 50);

  expect(endX - startX).toBeCloseTo(50);
});

it('centres a track that never moved', () => {
  expect(projectThumbnailPath(encodeThumbnailPath(buildTrack(1)), 50)).toEqual([[25, 25]]);
});
