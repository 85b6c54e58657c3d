import { memo, use, useMemo, type ReactElement } from 'react';

import { generalizePolygon, type EncodedPolygon } from '../../../domain/alerts/outline';
import type { AlertSeverity } from '../../../domain/alerts/safetyAlert';
import { METERS_PER_NAUTICAL_MILE } from '../../../domain/units';
import { useTheme } from '../../contexts/ThemeContext';
import { MapArea } from '../map';
import { MetersPerPointContext } from '../map/MetersPerPointContext';
import { SEVERITY_TONES } from './alertAppearance';

const METERS_PER_DEGREE = 60 * METERS_PER_NAUTICAL_MILE;
/** Hexadecimal alpha, low enough for depth shading to show through. */
const FILL_ALPHA = '24';

interface AlertPolygonProps {
  polygon: EncodedPolygon;
  severity: AlertSeverity;
}

/** One polygon of an alert's outline, without the detail that is smaller than a screen point. */
export const AlertPolygon = memo(({ polygon, severity }: AlertPolygonProps): ReactElement => {
  const color = useTheme().colors[SEVERITY_TONES[severity]];
  const toleranceDeg = use(MetersPerPointContext) / METERS_PER_DEGREE;
  const { exterior, holes } = useMemo(
    () => generalizePolygon(polygon, toleranceDeg),
    [polygon, toleranceDeg],
  );
  return (
    <MapArea
      coordinates={exterior}
      holes={holes}
      fillColor={`${color}${FILL_ALPHA}`}
      strokeColor={color}
    />
  );
});
