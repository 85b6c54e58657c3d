import { memo, type ReactElement } from 'react';

import type { ChartLine } from '../../../domain/charts/chartScene';
import { useServices } from '../../contexts/ServicesContext';
import type { ChartPalette } from '../../theme/chartColors';
import { DashedPolyline } from '../map/DashedPolyline';
import { Z_INDEXES } from '../map/zIndexes';
import { LINE_STYLES } from './lineStyles';

interface ChartLineShapeProps {
  line: ChartLine;
  palette: ChartPalette;
}

export const ChartLineShape = memo(({ line, palette }: ChartLineShapeProps): ReactElement => {
  const { Polyline } = useServices().map;
  const { color, width, isDashed } = LINE_STYLES[line.kind];
  const Line = isDashed ? DashedPolyline : Polyline;
  return (
    <Line
      coordinates={line.coordinates}
      strokeColor={palette[color]}
      strokeWidth={width}
      zIndex={Z_INDEXES.chartLine}
    />
  );
});
