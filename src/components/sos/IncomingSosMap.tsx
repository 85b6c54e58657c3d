import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SosAlert, SosPosition } from '../../../domain/sos/sosAlert';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight';
import { radii } from '../../theme';
import { EndpointMarker, MarineMap, OwnBoatMarker, type MarineMapHandle } from '../map';
import { StatusBarFade } from '../map/StatusBarFade';
import { useOwnFix } from '../map/useOwnFix';
import { SosBearingLine } from './SosBearingLine';
import { SosMarker } from './SosMarker';

const FRAMING_MARGIN = { top: 36, right: 88, bottom: 44, left: 88 };

interface IncomingSosMapProps {
  alert: SosAlert;
  position: SosPosition;
}

/** Frames the sender and this boat. The sheet below it overlaps its bottom edge. */
export function IncomingSosMap({ alert, position }: IncomingSosMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MarineMapHandle>(null);
  const [height, measureMap] = useMeasuredHeight();
  const { fix, isCurrent } = useOwnFix();
  const points = compact([isCurrent && fix, position]);

  const framePoints = useEffectEvent(() => mapRef.current?.framePoints(points, FRAMING_MARGIN));
  // A position update does not move the camera, which the user may have panned.
  useEffect(() => framePoints(), [isCurrent, height]);

  return (
    <View onLayout={measureMap} style={styles.map}>
      <MarineMap
        ref={mapRef}
        initialPoints={points}
        padding={{ top: insets.top, bottom: radii.sheet }}
      >
        <OwnBoatMarker />
        {alert.state === 'resolved' ? (
          <EndpointMarker coordinates={position} kind="end" />
        ) : (
          <>
            <SosBearingLine alert={alert} />
            <SosMarker alert={alert} />
          </>
        )}
      </MarineMap>
      <StatusBarFade />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginBottom: -radii.sheet },
});
