import { memo, useCallback, type ReactElement } from 'react';

import { EMPTY_CHART_SCENE } from '../../domain/charts/chartScene';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { SharedTrack } from '../../domain/shareLinks/viewerUpdate';
import { getChartLayers } from '../../src/components/chart/chartStyles';
import { fetchChartArchive } from '../api';
import { isWithinChartBounds } from './camera';
import { CameraControls } from './CameraControls';
import { ChartSceneLayer } from './ChartSceneLayer';
import { CoastlineLayer } from './CoastlineLayer';
import { DataCredit } from './DataCredit';
import { TrackLayer } from './TrackLayer';
import { useLoadedValue } from './useLoadedValue';
import { useViewport } from './useViewport';

/** A person ashore needs landmarks, not the detail for navigation. */
const OVERLAYS = { depth: false, aids: true, hazards: false, weather: false, traffic: false };

interface TripLayersProps {
  position: Coordinates;
  tracks: SharedTrack[];
}

export const TripLayers = memo(({ position, tracks }: TripLayersProps): ReactElement => {
  const viewport = useViewport();
  const archive = useLoadedValue(fetchChartArchive) ?? null;
  const loadScene = useCallback(
    async () => archive?.loadScene(viewport, getChartLayers('ocean', OVERLAYS, viewport.zoom)),
    [archive, viewport],
  );
  const scene = useLoadedValue(loadScene) ?? EMPTY_CHART_SCENE;
  return (
    <>
      {scene.coverage !== 'full' && <CoastlineLayer bounds={viewport.bounds} />}
      <ChartSceneLayer scene={scene} />
      {tracks.map(({ tripId, points }) => (
        <TrackLayer key={tripId} points={points} />
      ))}
      <CameraControls
        position={position}
        tracks={tracks}
        isCharted={archive !== null && isWithinChartBounds(archive, position)}
      />
      <DataCredit metadata={archive?.metadata ?? null} coverage={scene.coverage} />
    </>
  );
});
