import { minBy } from 'es-toolkit';

import type { ChartMarker } from '../../../domain/charts/chartScene';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { calculateDistanceM } from '../../../domain/geo/geodesy';
import { sizes } from '../../theme/spacing';
import { convertToCoordinates } from '../map/mapGeometry';
import { isSelectableFeature } from './featureText';

/** Gives each small chart symbol a full touch target: returns the nearest one within it. */
export function findPressedMarker(
  markers: ChartMarker[],
  press: Coordinates,
  metersPerPoint: number,
): ChartMarker | undefined {
  const maxDistanceM = (sizes.touchTarget / 2) * metersPerPoint;
  const getDistanceM = ({ coordinate }: ChartMarker): number =>
    calculateDistanceM(press, convertToCoordinates(coordinate));
  const candidates = markers.filter(
    marker => isSelectableFeature(marker.feature) && getDistanceM(marker) <= maxDistanceM,
  );
  return minBy(candidates, getDistanceM);
}
