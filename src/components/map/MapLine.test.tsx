import { render } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { createRecordingMap } from '../../../tests/support/recordingMap';
import { ServicesContext } from '../../contexts/ServicesContext';
import { MapLine } from './MapLine';
import { MetersPerPointContext } from './MetersPerPointContext';

const SEGMENT = [
  { lat: 1, lon: 2 },
  { lat: 3, lon: 4 },
];

function renderDashedLine(coordinates) {
  const map = createRecordingMap();
  render(
    <ServicesContext value={{ map }}>
      <MetersPerPointContext value={100}>
        <MapLine coordinates={coordinates} color="blue" isDashed />
      </MetersPerPointContext>
    </ServicesContext>,
  );
  return map.Polyline;
}

afterEach(() => jest.restoreAllMocks());

describe('MapLine', () => {
  it('renders no native line without coordinates', () => {
    expect(renderDashedLine([])).not.toHaveBeenCalled();
  });

  it('lengthens the dashes of a 10,000 km line on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    const polyline = renderDashedLine([
      { lat: 0, lon: 0 },
      { lat: 0, lon: 90 },
    ]);

    expect(polyline.mock.lastCall[0].lineDashPattern[0]).toBeGreaterThan(2900);
  });

  it.each([
    { os: 'ios', unit: 'metres', expected: [700, 500] },
    { os: 'android', unit: 'physical pixels', expected: [21, 15] },
  ])('gives the dash pattern in $unit on $os', ({ os, expected }) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    expect(renderDashedLine(SEGMENT).mock.lastCall[0].lineDashPattern).toEqual(expected);
  });
});
