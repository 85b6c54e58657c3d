import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getSosPosition, type SosAlert } from '../../../domain/sos/sosAlert';
import { MapMarker } from '../map';
import { SosSymbol } from './SosSymbol';

const SIZE = 92;

interface SosMarkerProps {
  alert: SosAlert;
  onPress?: () => void;
}

export function SosMarker({ alert, onPress }: SosMarkerProps): ReactElement | null {
  const isPulsing = useIsFocused() && alert.state === 'active';
  const position = getSosPosition(alert);
  if (position === null) {
    return null;
  }
  return (
    <MapMarker
      coordinates={position}
      width={SIZE}
      height={SIZE}
      contentKey={alert.state}
      layer="sos"
      isAnimated={isPulsing}
      accessibilityLabel={`SOS from ${alert.displayName}`}
      onPress={onPress}
    >
      <SosSymbol isPulsing={isPulsing} />
    </MapMarker>
  );
}
