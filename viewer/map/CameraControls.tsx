import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { Coordinates } from '../../domain/geo/coordinates';
import type { SharedTrack } from '../../domain/shareLinks/viewerUpdate';
import { IconButton } from '../../src/components/common/IconButton';
import { convertToMapPath, framePoints, getFramePadding } from './camera';
import { useLeafletMap } from './leafletLayers';

interface CameraControlsProps {
  position: Coordinates;
  tracks: SharedTrack[];
  isCharted: boolean;
}

/** Keeps a moving boat on the map, unless the viewer has panned away from it. */
function useFollowBoat({ lat, lon }: Coordinates): void {
  const map = useLeafletMap();
  const previousPositionRef = useRef({ lat, lon });
  useEffect(() => {
    const [previous, current] = convertToMapPath(map, [previousPositionRef.current, { lat, lon }]);
    if (map.getBounds().contains(previous)) {
      map.panInside(current, getFramePadding(map));
    }
    previousPositionRef.current = { lat, lon };
  }, [map, lat, lon]);
}

export function CameraControls({ position, tracks, isCharted }: CameraControlsProps): ReactElement {
  const map = useLeafletMap();

  function frameTrip(): void {
    framePoints(map, [...tracks.flatMap(({ points }) => points), position], isCharted);
  }

  const frameLatestTrip = useEffectEvent(frameTrip);
  useEffect(() => frameLatestTrip(), [isCharted]);
  useFollowBoat(position);

  return (
    <div className="map-controls">
      <IconButton icon="add" label="Zoom in" isFloating onPress={() => map.zoomIn()} />
      <IconButton icon="remove" label="Zoom out" isFloating onPress={() => map.zoomOut()} />
      <IconButton
        icon="center-focus-strong"
        label="Show the whole trip"
        color="primary"
        isFloating
        onPress={frameTrip}
      />
    </div>
  );
}
