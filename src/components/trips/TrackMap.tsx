import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TrackPoint } from '../../../domain/trips/track';
import { radii } from '../../theme';
import { EndpointMarker, MarineMap } from '../map';
import { StatusBarFade } from '../map/StatusBarFade';
import { TrackLine } from './TrackLine';

interface TrackMapProps {
  /** At least one point. */
  points: TrackPoint[];
}

/** A whole track, framed between the status bar and the sheet that overlaps the map. */
export function TrackMap({ points }: TrackMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  // As the `key`, this frames the track again when the window is resized.
  const { height: windowHeight } = useWindowDimensions();
  return (
    <>
      <MarineMap
        key={windowHeight}
        initialPoints={points}
        padding={{ top: insets.top, bottom: radii.sheet }}
      >
        <TrackLine points={points} />
        <EndpointMarker kind="end" coordinates={points[points.length - 1]} />
        <EndpointMarker kind="start" coordinates={points[0]} />
      </MarineMap>
      <StatusBarFade />
    </>
  );
}
