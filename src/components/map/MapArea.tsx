import { useMemo, type ReactElement } from 'react';
import type { LatLng } from 'react-native-maps';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { useServices } from '../../contexts/ServicesContext';
import { convertToLatLng } from './mapGeometry';
import { Z_INDEXES } from './zIndexes';

interface MapAreaProps {
  coordinates: Coordinates[];
  holes?: Coordinates[][];
  /** A translucent colour. */
  fillColor: string;
  strokeColor: string;
  strokeWidth?: number;
}

function convertToClosedRing(ring: Coordinates[]): LatLng[] {
  return [...ring, ...ring.slice(0, 1)].map(convertToLatLng);
}

/** The outline is a separate line, because Android may draw the fill below the chart's polygons. */
export function MapArea({
  coordinates,
  holes,
  fillColor,
  strokeColor,
  strokeWidth = 2,
}: MapAreaProps): ReactElement | null {
  const { Polygon, Polyline } = useServices().map;
  const outerRing = useMemo(() => convertToClosedRing(coordinates), [coordinates]);
  const innerRings = useMemo(() => holes?.map(convertToClosedRing) ?? [], [holes]);
  if (coordinates.length < 3) {
    return null;
  }
  return (
    <>
      <Polygon
        coordinates={outerRing}
        holes={innerRings}
        fillColor={fillColor}
        strokeColor={fillColor}
        strokeWidth={0}
      />
      {[outerRing, ...innerRings].map((ring, index) => (
        <Polyline
          key={index}
          coordinates={ring}
          strokeColor={strokeColor}
          strokeWidth={strokeWidth}
          zIndex={Z_INDEXES.areaOutline}
        />
      ))}
    </>
  );
}
