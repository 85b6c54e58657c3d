import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { calculateSpeedProfile, type SpeedSample } from '../../../domain/trips/speedProfile';
import type { TrackPoint } from '../../../domain/trips/track';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import { AppText } from '../common';

const STROKE_WIDTH = 2;

interface SpeedGraphProps {
  points: TrackPoint[];
  height: number;
}

/** Speed over the trip's time. A gap in the track is a gap in the graph. */
export function SpeedGraph({ points, height }: SpeedGraphProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const profile = useMemo(() => calculateSpeedProfile(points), [points]);
  const scaleMph = Math.ceil(Math.max(1, ...profile.flat().map(({ speedMph }) => speedMph)));

  function formatVertex({ progress, speedMph }: SpeedSample): string {
    return `${progress * width},${height - (speedMph / scaleMph) * (height - STROKE_WIDTH)}`;
  }

  function formatLine(samples: SpeedSample[]): string {
    return `M${samples.map(formatVertex).join('L')}`;
  }

  function formatArea(samples: SpeedSample[]): string {
    return `${formatLine(samples)}V${height}H${samples[0].progress * width}Z`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Speed graph from 0 to ${scaleMph} miles per hour`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.graph}
    >
      <View style={styles.header}>
        <AppText variant="overline" color="textSecondary">
          Speed
        </AppText>
        <AppText variant="caption" color="textSecondary">{`${scaleMph} mph`}</AppText>
      </View>
      <Svg width={width} height={height}>
        <Line
          x2={width}
          y1={STROKE_WIDTH}
          y2={STROKE_WIDTH}
          stroke={colors.outlineStrong}
          strokeDasharray="3 4"
        />
        <Path d={profile.map(formatArea).join('')} fill={colors.primaryContainer} />
        <Path
          d={profile.map(formatLine).join('')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
        <Line
          x2={width}
          y1={height}
          y2={height}
          stroke={colors.outlineStrong}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { gap: spacing.xs },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
