import { getOverviewPoints } from './overviewPoints';

const NEW_YORK_BOUNDS = { west: -75, south: 40, east: -73, north: 41 };

describe('getOverviewPoints', () => {
  it('prefers the crew to the chart', () => {
    const crewPositions = [{ lat: 25.7, lon: -80.2 }];

    expect(getOverviewPoints(crewPositions, NEW_YORK_BOUNDS)).toEqual(crewPositions);
  });

  it('frames a chart that does not cover the default centre', () => {
    expect(getOverviewPoints([], NEW_YORK_BOUNDS)).toEqual([
      { lat: 40, lon: -75 },
      { lat: 41, lon: -73 },
    ]);
  });

  it('keeps the default centre without crew or a chart', () => {
    expect(getOverviewPoints([], undefined)).toBeNull();
  });
});
