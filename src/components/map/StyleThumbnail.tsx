import type { ReactElement } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import type { MapStyle } from '../../store/slices/mapSlice';
import { AID_COLORS, markerColors } from '../../theme/chartColors';
import { useChartPalette } from '../chart/useChartPalette';

const LAND_PATH = 'M-2 -2H44C46 6 38 9 37 15S40 26 31 28S19 24 14 30S4 38 -2 36Z';
const ISLAND_PATH = 'M44 44C47 40 54 42 55 47S50 53 47 51S42 47 44 44Z';
/** From deep to shallow, with the index of each area's depth band. */
const SHOALS = [
  { bandIndex: 3, path: 'M-2 -2H60C62 12 50 20 54 31S67 46 60 56S42 58 35 50S14 56 -2 53Z' },
  { bandIndex: 1, path: 'M-2 -2H51C54 8 45 12 45 19S45 34 34 36S22 33 18 39S5 46 -2 44Z' },
];
const ROADS_PATH = 'M-2 20C10 18 22 14 36 4M10 -2L14 24M24 -2C22 10 27 20 32 26L66 66';
const TERRAIN_PATH =
  'M2 4Q12 -2 18 6T12 18T2 4ZM22 14Q30 8 32 16T26 23T22 14ZM0 24Q9 21 8 28T0 32Z';

interface StyleThumbnailProps {
  mapStyle: MapStyle;
}

/** An invented headland in the colours of `mapStyle`. It fills its parent. */
export function StyleThumbnail({ mapStyle }: StyleThumbnailProps): ReactElement {
  const palette = useChartPalette(mapStyle);
  const bands = mapStyle === 'ocean' || mapStyle === 'nautical' ? palette.depthBands : null;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 64 64">
      <Rect width={64} height={64} fill={bands?.[5] ?? palette.water} />
      {bands &&
        SHOALS.map(({ bandIndex, path }) => (
          <Path
            key={bandIndex}
            d={path}
            fill={bands[bandIndex]}
            stroke={palette.contour}
            strokeWidth={0.7}
          />
        ))}
      <Path d={LAND_PATH + ISLAND_PATH} fill={palette.land} stroke={palette.coastline} />
      {mapStyle === 'nautical' && (
        <G fill={palette.waterText} fontFamily="sans-serif" fontSize={9} fontStyle="italic">
          <Text x={22} y={47}>
            21
          </Text>
          <Text x={49} y={17}>
            18
          </Text>
        </G>
      )}
      {mapStyle === 'satellite' && <Path d={TERRAIN_PATH} fill={palette.drying} opacity={0.25} />}
      {mapStyle === 'road' && (
        <G fill="none">
          <Path d={ROADS_PATH} stroke={palette.coastline} strokeWidth={4.4} />
          <Path d={ROADS_PATH} stroke={palette.road} strokeWidth={2.8} />
        </G>
      )}
      {mapStyle === 'seamarks' && (
        <G stroke={markerColors.outline} strokeLinejoin="round">
          <Path d="M51 15L57 28H45Z" fill={AID_COLORS.red} />
          <Path d="M18 41H28V53H18Z" fill={AID_COLORS.green} />
        </G>
      )}
    </Svg>
  );
}
