import type { ChartLineKind } from '../../../domain/charts/chartFeatures';
import type { ChartPalette } from '../../theme/chartColors';

interface LineStyle {
  color: Exclude<keyof ChartPalette, 'depthBands'>;
  width: number;
  isDashed: boolean;
}

export const LINE_STYLES: Record<ChartLineKind, LineStyle> = {
  coastline: { color: 'coastline', width: 1, isDashed: false },
  contour: { color: 'contour', width: 0.7, isDashed: false },
  pier: { color: 'structure', width: 1.2, isDashed: false },
  bridge: { color: 'structure', width: 2.5, isDashed: false },
  restrictedArea: { color: 'restrictedLine', width: 1, isDashed: true },
  foulArea: { color: 'hazard', width: 0.8, isDashed: true },
  trafficLane: { color: 'trafficLine', width: 1.5, isDashed: false },
  ferryRoute: { color: 'traffic', width: 1.2, isDashed: true },
  anchorage: { color: 'trafficLine', width: 1, isDashed: true },
};
