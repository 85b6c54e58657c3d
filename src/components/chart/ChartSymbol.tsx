import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { ChartPointFeature } from '../../../domain/charts/chartFeatures';
import type { ChartPalette } from '../../theme/chartColors';
import { AidSymbol } from './AidSymbol';

const GLYPHS = {
  wreck: { color: 'hazard', path: 'M-5.5 0H5.5M0 -4V4M-3.2 -2.4V2.4M3.2 -2.4V2.4' },
  rock: { color: 'hazard', path: 'M-4.5 0H4.5M0 -4.5V4.5' },
  obstruction: { color: 'hazard', path: 'M-3 -3L3 3M3 -3L-3 3' },
  restrictedArea: { color: 'restricted', path: 'M0 -4.5V1M0 4.2V4.5' },
  anchorage: { color: 'traffic', path: 'M0 -5V5M-2.6 -2.6H2.6M-4.8 1.5Q-3.5 5 0 5Q3.5 5 4.8 1.5' },
} as const;

const LANE_ARROW_PATH = 'M0 -9L6 -1H2.4V9H-2.4V-1H-6Z';

interface ChartSymbolProps {
  feature: ChartPointFeature;
  size: number;
  palette: ChartPalette;
}

/** Empty for a sounding or a place name, which have only a label. */
export function ChartSymbol({ feature, size, palette }: ChartSymbolProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-10 -10 20 20">
      {feature.kind === 'aid' && <AidSymbol aid={feature} palette={palette} />}
      {(feature.kind === 'hazard' || feature.kind === 'zone') && (
        <G stroke={palette[GLYPHS[feature.type].color]} strokeLinecap="round">
          <Circle
            r={8.5}
            fill={palette.hazardFill}
            strokeWidth={1.2}
            strokeDasharray={feature.kind === 'hazard' ? '0.3 2.67' : undefined}
          />
          <Path d={GLYPHS[feature.type].path} fill="none" strokeWidth={1.6} />
        </G>
      )}
      {feature.kind === 'laneArrow' && (
        <Path
          d={LANE_ARROW_PATH}
          transform={`rotate(${feature.bearingDeg})`}
          fill={palette.traffic}
          fillOpacity={0.3}
          stroke={palette.traffic}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
