import { use, type ReactElement } from 'react';

import type { AlertArea } from '../../../domain/alerts/mapOverlay';
import { MetersPerPointContext } from '../map/MetersPerPointContext';
import { AlertRing } from './AlertRing';
import { layOutOutlines, METERS_PER_DEGREE } from './outlineLayout';

interface AlertOutlinesProps {
  areas: AlertArea[];
}

/**
 * The outlines of `areas`, without the detail that is smaller than a screen point. They have no
 * fill: on Android, the chart's polygons would cover an arbitrary part of one.
 */
export function AlertOutlines({ areas }: AlertOutlinesProps): ReactElement {
  const { rings, hasHalos } = layOutOutlines(areas, use(MetersPerPointContext) / METERS_PER_DEGREE);
  return (
    <>
      {rings.map(({ key, coordinates, severity }) => (
        <AlertRing key={key} coordinates={coordinates} severity={severity} hasHalo={hasHalos} />
      ))}
    </>
  );
}
