import { calculateScaleBar } from './mapScale';

describe('calculateScaleBar', () => {
  it.each([
    { metersPerPoint: 1, label: '200 ft', width: 60.96 },
    { metersPerPoint: 20, label: '1 mi', width: 80.47 },
    { metersPerPoint: 1000, label: '50 mi', width: 80.47 },
  ])('gives $label at $metersPerPoint m per point', ({ metersPerPoint, label, width }) => {
    expect(calculateScaleBar(metersPerPoint, 84)).toEqual({ label, width: expect.closeTo(width) });
  });
});
