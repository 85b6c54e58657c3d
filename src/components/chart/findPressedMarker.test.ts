import { buildChartMarker, BUOY, WRECK } from '../../../tests/support/chartScene';
import { findPressedMarker } from './findPressedMarker';

const PRESS = { lat: 37.84, lon: -122.43 };
/** 0.001 degrees of latitude is 11 points. */
const METERS_PER_POINT = 10;

describe('findPressedMarker', () => {
  it('returns the nearer of two markers within the touch target', () => {
    const markers = [buildChartMarker(BUOY, 37.842), buildChartMarker(WRECK, 37.841)];

    expect(findPressedMarker(markers, PRESS, METERS_PER_POINT)?.feature).toBe(WRECK);
  });

  it('ignores a marker outside the touch target', () => {
    const markers = [buildChartMarker(BUOY, 37.843)];

    expect(findPressedMarker(markers, PRESS, METERS_PER_POINT)).toBeUndefined();
  });

  it('ignores a sounding, which has no card', () => {
    const markers = [buildChartMarker({ kind: 'sounding', depthFt: 12 })];

    expect(findPressedMarker(markers, PRESS, METERS_PER_POINT)).toBeUndefined();
  });
});
