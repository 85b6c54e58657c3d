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

  it.each([
    { os: 'ios', unit: 'metres', expected: [700, 500] },
    { os: 'android', unit: 'physical pixels', expected: [21, 15] },
  ])('gives the dash pattern in $unit on $os', ({ os, expected }) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    expect(renderDashedLine(SEGMENT).mock.lastCall[0].lineDashPattern).toEqual(expected);
  });
});
