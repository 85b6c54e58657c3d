import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

const STROKE_WIDTH = 8;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1, drawn clockwise from the top. */
  progress: number;
}

export function ProgressRing({ size, progress }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...circle} stroke={colors.danger} strokeOpacity={0.2} />
      {progress > 0 && (
        <Circle
          {...circle}
          stroke={colors.danger}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}
