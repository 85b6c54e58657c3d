import { memo, type ReactElement } from 'react';

import type { ChartArea } from '../../../domain/charts/chartScene';
import { useServices } from '../../contexts/ServicesContext';

/** The alpha channel of `#RRGGBBAA`. */
const TRANSLUCENT_ALPHA = '80';

interface ChartAreaShapeProps {
  area: ChartArea;
  /** `#RRGGBB`. */
  color: string;
  isTranslucent: boolean;
}

export const ChartAreaShape = memo(
  ({ area, color, isTranslucent }: ChartAreaShapeProps): ReactElement => {
    const { Polygon } = useServices().map;
    return (
      <Polygon
        coordinates={area.coordinates}
        holes={area.holes}
        fillColor={isTranslucent ? color + TRANSLUCENT_ALPHA : color}
        // A stroke in the fill colour hides the antialiased seam between adjacent areas.
        strokeColor={isTranslucent ? 'transparent' : color}
        strokeWidth={isTranslucent ? 0 : 1}
      />
    );
  },
);
