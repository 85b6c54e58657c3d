import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';
import { markerColors } from '../../theme/chartColors';
import { useChartPalette } from '../chart/useChartPalette';

const COAST_PATH =
  'M-900 -400H-10Q0 -190 -70 -140T-135 -60T-190 -5T-900 40Z M900 400H30Q20 190 90 145T150 65T205 15T900 -30Z';
const HULL_PATH = 'M0 -11Q8 -1 5 9H-5Q-8 -1 0 -11Z';
const RING_RADII = [28, 64, 100];
const BOAT_TRANSFORMS = [
  'translate(-76 26) rotate(20)',
  'translate(-38 -32) rotate(-60)',
  'translate(46 34) rotate(130)',
  'translate(14 -80) rotate(80)',
  'translate(-20 78) rotate(-130)',
];
const SOS_CENTER = { cx: 76, cy: -24 };

interface RangeIllustrationProps {
  hasSos?: boolean;
}

/** The user's boat among nearby boats. It grows to fill the free height of its parent. */
export function RangeIllustration({ hasSos = false }: RangeIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const palette = useChartPalette('ocean');
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.water }]}>
      <Svg width="100%" height="100%" viewBox="-150 -54 300 108" style={StyleSheet.absoluteFill}>
        <Path d={COAST_PATH} fill="none" stroke={palette.contour} strokeWidth={28} />
        <Path d={COAST_PATH} fill={palette.land} stroke={palette.coastline} />
        <G fill={colors.primary} fillOpacity={0.08} stroke={colors.primary} strokeOpacity={0.3}>
          {RING_RADII.map(radius => (
            <Circle key={radius} r={radius} />
          ))}
        </G>
        {hasSos && (
          <G fill={colors.danger} strokeWidth={2.5} strokeLinecap="round">
            <Path
              d={`M0 0L${SOS_CENTER.cx} ${SOS_CENTER.cy}`}
              stroke={colors.danger}
              strokeDasharray="1 6"
            />
            <Circle {...SOS_CENTER} r={25} opacity={0.25} />
            <Circle {...SOS_CENTER} r={14} stroke={colors.onDanger} />
            <Path
              d={`M${SOS_CENTER.cx} ${SOS_CENTER.cy}m0 -6v7m0 4.5v0.5`}
              stroke={colors.onDanger}
            />
          </G>
        )}
        <G stroke={markerColors.outline} strokeWidth={1.5} strokeLinejoin="round">
          {BOAT_TRANSFORMS.map(transform => (
            <Path key={transform} d={HULL_PATH} transform={transform} fill={markerColors.stale} />
          ))}
          <Path d={HULL_PATH} transform="rotate(48) scale(1.5)" fill={markerColors.ownBoat} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 108, borderRadius: radii.card, overflow: 'hidden' },
});
