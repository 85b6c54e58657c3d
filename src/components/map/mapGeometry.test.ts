import { convertToCamera } from './mapGeometry';

const FRAME = { width: 300, height: 600, padding: { top: 0, right: 22, bottom: 0, left: 22 } };
const TILE_SPAN_AT_ZOOM_10 = 360 / 2 ** 10;
const REGION = { latitude: 0, longitude: 180, latitudeDelta: 1 };

describe('convertToCamera', () => {
  it('derives the zoom from the width inside the padding', () => {
    const region = { ...REGION, longitudeDelta: TILE_SPAN_AT_ZOOM_10 };

    expect(convertToCamera(region, FRAME).zoom).toBe(10);
  });

  it('accepts the negative span that Android reports across the antimeridian', () => {
    const region = { ...REGION, longitudeDelta: TILE_SPAN_AT_ZOOM_10 - 360 };

    expect(convertToCamera(region, FRAME).zoom).toBe(10);
  });
});
