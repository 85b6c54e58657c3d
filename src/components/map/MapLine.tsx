import { useMemo, type ReactElement } from 'react';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { useServices } from '../../contexts/ServicesContext';
import { DashedPolyline } from './DashedPolyline';
import { convertToLatLng } from './mapGeometry';
import { Z_INDEXES } from './zIndexes';

const CASING_WIDTH = 1.5;

interface MapLineProps {
  coordinates: Coordinates[];
  color: string;
  width?: number;
  isDashed?: boolean;
  /** Draws an edge of this colour on both sides, which separates the line from the chart. */
  casingColor?: string;
}

export function MapLine({
  coordinates,
  color,
  width = 3,
  isDashed = false,
  casingColor,
}: MapLineProps): ReactElement | null {
  const { Polyline } = useServices().map;
  const path = useMemo(() => coordinates.map(convertToLatLng), [coordinates]);
  if (path.length < 2) {
    return null;
  }
  const Line = isDashed ? DashedPolyline : Polyline;
  const lineProps = { coordinates: path, lineCap: 'round', lineJoin: 'round' } as const;
  return (
    <>
      {casingColor !== undefined && (
        <Polyline
          {...lineProps}
          strokeColor={casingColor}
          strokeWidth={width + 2 * CASING_WIDTH}
          zIndex={Z_INDEXES.lineCasing}
        />
      )}
      <Line {...lineProps} strokeColor={color} strokeWidth={width} zIndex={Z_INDEXES.line} />
    </>
  );
}
