import { Fragment, memo, use, useMemo, type ReactElement } from 'react';

import { generalizePolygon, type EncodedPolygon } from '../../../domain/alerts/outline';
import type { AlertSeverity } from '../../../domain/alerts/safetyAlert';
import { METERS_PER_NAUTICAL_MILE } from '../../../domain/units';
import { useTheme } from '../../contexts/ThemeContext';
import { MapLine } from '../map';
import { MetersPerPointContext } from '../map/MetersPerPointContext';
import { SEVERITY_TONES } from './alertAppearance';

const METERS_PER_DEGREE = 60 * METERS_PER_NAUTICAL_MILE;
/** Hexadecimal alpha, low enough for depth shading to show through. */
const HALO_ALPHA = '47';
const HALO_WIDTH = 10;

interface AlertPolygonProps {
  polygon: EncodedPolygon;
  severity: AlertSeverity;
}

/**
 * One polygon of an alert's outline, without the detail that is smaller than a screen point. It has
 * no fill: on Android, the chart's polygons would cover an arbitrary part of one.
 */
export const AlertPolygon = memo(({ polygon, severity }: AlertPolygonProps): ReactElement => {
  const color = useTheme().colors[SEVERITY_TONES[severity]];
  const toleranceDeg = use(MetersPerPointContext) / METERS_PER_DEGREE;
  const rings = useMemo(() => generalizePolygon(polygon, toleranceDeg), [polygon, toleranceDeg]);
  return (
    <>
      {rings.map((ring, index) => (
        <Fragment key={index}>
          <MapLine coordinates={ring} color={`${color}${HALO_ALPHA}`} width={HALO_WIDTH} />
          <MapLine coordinates={ring} color={color} width={2} />
        </Fragment>
      ))}
    </>
  );
});
