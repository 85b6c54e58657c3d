import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';

import { createRecordingMap } from '../../../tests/support/recordingMap';
import { ServicesContext } from '../../contexts/ServicesContext';
import { MapMarker } from './MapMarker';

jest.useFakeTimers();

function renderDrawnMarker() {
  const services = { map: createRecordingMap() };
  const createMarker = (props = {}) => (
    <ServicesContext value={services}>
      <MapMarker
        coordinates={{ lat: 1, lon: 2 }}
        width={20}
        height={20}
        contentKey="first"
        layer="crew"
        {...props}
      >
        <View />
      </MapMarker>
    </ServicesContext>
  );
  const { rerender } = render(createMarker());
  act(() => jest.runAllTimers());
  return {
    redraw: services.map.redraw,
    updateProps: props => rerender(createMarker(props)),
    isTrackingView: () => services.map.Marker.mock.lastCall[0].tracksViewChanges,
  };
}

describe('MapMarker', () => {
  it('does not track its view when only the coordinates change', () => {
    const { updateProps, isTrackingView } = renderDrawnMarker();

    updateProps({ coordinates: { lat: 3, lon: 4 } });

    expect(isTrackingView()).toBe(false);
  });

  it('tracks its view when contentKey changes', () => {
    const { updateProps, isTrackingView } = renderDrawnMarker();

    updateProps({ contentKey: 'second' });

    expect(isTrackingView()).toBe(true);
  });

  it('redraws its bitmap when tracking ends', () => {
    expect(renderDrawnMarker().redraw).toHaveBeenCalledTimes(1);
  });
});
