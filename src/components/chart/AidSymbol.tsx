import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { AidColor, ChartAid } from '../../../domain/charts/chartFeatures';
import { AID_COLORS, markerColors, type ChartPalette } from '../../theme/chartColors';

const SHAPE_PATHS: Record<NonNullable<ChartAid['shape']>, string> = {
  nun: 'M-1.2 -7.5H1.2L7 7H-7Z',
  can: 'M-5.2 -6.5H5.2V7H-5.2Z',
  sphere: 'M-6.5 0.5a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0Z',
  pillar: 'M-2.6 -8H2.6L4.4 2.5H7.2V7.5H-7.2V2.5H-4.4Z',
  spar: 'M-2.8 -8.5H2.8V8H-2.8Z',
  barrel: 'M-3.5 -4H3.5a4.5 4.5 0 0 1 0 9H-3.5a4.5 4.5 0 0 1 0 -9Z',
  triangle: 'M0 -9L7 3.5H-7Z',
  square: 'M-5.5 -7.5H5.5V3.5H-5.5Z',
  diamond: 'M0 -9L6.8 -2.2L0 4.6L-6.8 -2.2Z',
  rectangle: 'M-4 -9H4V3.5H-4Z',
};

/** For an aid whose shape is not charted. */
const STRUCTURE_PATHS: Record<ChartAid['structure'], string> = {
  buoy: SHAPE_PATHS.pillar,
  beacon: 'M-5 -1.5a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z',
  light: 'M0 -7.5L2.3 -2.6L7.6 -2L3.7 1.7L4.7 7L0 4.4L-4.7 7L-3.7 1.7L-7.6 -2L-2.3 -2.6Z',
};

const FLARE_PATH = 'M2 -2L4.6 -7.8A2.5 2.5 0 1 1 7.8 -4.6Z';
const PALE_COLORS: AidColor[] = ['white', 'yellow'];
/** Keeps the two stops at a band's edge in order. */
const STOP_GAP = 0.001;

interface AidSymbolProps {
  aid: ChartAid;
  palette: ChartPalette;
}

/** Charts print a white light in yellow. */
function getFlareColor(color: AidColor): AidColor {
  return color === 'white' ? 'yellow' : color;
}

function getBodyColors({ colors, structure, light }: ChartAid): AidColor[] {
  if (structure === 'light' && light !== null) {
    return [getFlareColor(light.color)];
  }
  return colors.length > 0 ? colors : ['gray'];
}

/** SVG content for `ChartSymbol`. */
export function AidSymbol({ aid, palette }: AidSymbolProps): ReactElement {
  const gradientId = useId();
  const colors = getBodyColors(aid);
  const isPale = colors.some(color => PALE_COLORS.includes(color));
  const stops = colors.flatMap((color, index) => [
    { color, offset: index / colors.length + STOP_GAP },
    { color, offset: (index + 1) / colors.length },
  ]);

  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          x2={aid.hasVerticalStripes ? '100%' : '0%'}
          y2={aid.hasVerticalStripes ? '0%' : '100%'}
        >
          {stops.map(({ color, offset }) => (
            <Stop key={offset} offset={offset} stopColor={AID_COLORS[color]} />
          ))}
        </LinearGradient>
      </Defs>
      {aid.light !== null && aid.structure !== 'light' && (
        <Path
          d={FLARE_PATH}
          fill={AID_COLORS[getFlareColor(aid.light.color)]}
          stroke={markerColors.outline}
          strokeWidth={0.7}
        />
      )}
      {aid.structure === 'beacon' && (
        <Path d="M0 3V8.5M-3.5 8.5H3.5" stroke={palette.hazard} strokeWidth={1.6} />
      )}
      <Path
        d={aid.shape === null ? STRUCTURE_PATHS[aid.structure] : SHAPE_PATHS[aid.shape]}
        fill={`url(#${gradientId})`}
        stroke={isPale ? markerColors.darkOutline : markerColors.outline}
        strokeWidth={isPale ? 0.8 : 1.1}
        strokeLinejoin="round"
      />
    </>
  );
}
