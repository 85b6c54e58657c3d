import { memo, type ReactElement } from 'react';

import type { Ring } from '../../../domain/alerts/outline';
import type { AlertSeverity } from '../../../domain/alerts/safetyAlert';
import { useTheme } from '../../contexts/ThemeContext';
import { MapLine } from '../map';
import { SEVERITY_TONES } from './alertAppearance';

/** Hexadecimal alpha, low enough for depth shading to show through. */
const HALO_ALPHA = '47';
const HALO_WIDTH = 10;

interface AlertRingProps {
  coordinates: Ring;
  severity: AlertSeverity;
  hasHalo: boolean;
}

export const AlertRing = memo(function AlertRingView({
  coordinates,
  severity,
  hasHalo,
}: AlertRingProps): ReactElement {
  const color = useTheme().colors[SEVERITY_TONES[severity]];
  return (
    <>
      {hasHalo && (
        <MapLine coordinates={coordinates} color={`${color}${HALO_ALPHA}`} width={HALO_WIDTH} />
      )}
      <MapLine coordinates={coordinates} color={color} width={2} />
    </>
  );
});
