import type { ReactElement } from 'react';

import { IconButton } from '../../src/components/common/IconButton';
import { useTripCamera, type CameraTarget } from './useTripCamera';

export function CameraControls(target: CameraTarget): ReactElement {
  const { changeZoom, resumeFraming } = useTripCamera(target);
  return (
    <div className="map-controls">
      <IconButton
        icon="center-focus-strong"
        label="Show the whole trip"
        color="primary"
        isFloating
        onPress={resumeFraming}
      />
      <div className="zoom-controls">
        <IconButton icon="add" label="Zoom in" isFloating onPress={() => changeZoom(1)} />
        <IconButton icon="remove" label="Zoom out" isFloating onPress={() => changeZoom(-1)} />
      </div>
    </div>
  );
}
