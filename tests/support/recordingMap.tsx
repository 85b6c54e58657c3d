import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Map primitives that record each render and each command. */
export function createRecordingMap() {
  const animateCamera = jest.fn();
  const redraw = jest.fn();

  function MapView({ ref, children, ...props }) {
    const { onMapReady } = props;
    useImperativeHandle(ref, () => ({ animateCamera }));
    useEffect(() => onMapReady(), [onMapReady]);
    return (
      <View testID="map-view" {...props}>
        {children}
      </View>
    );
  }

  function Marker({ ref, accessibilityLabel, onPress }) {
    useImperativeHandle(ref, () => ({ redraw }));
    return <Pressable aria-label={accessibilityLabel} onPress={onPress} />;
  }

  return {
    animateCamera,
    redraw,
    MapView,
    Marker: jest.fn(Marker),
    Polygon: jest.fn(() => null),
    Polyline: jest.fn(() => null),
    UrlTile: jest.fn(() => null),
  };
}
