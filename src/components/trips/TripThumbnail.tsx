import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { projectThumbnailPath } from '../../../domain/trips/thumbnail';
import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';
import { markerColors } from '../../theme/chartColors';
import { Icon } from '../common';

const SIZE = 72;
const MARGIN = 11;

interface TripThumbnailProps {
  thumbnailPath: string;
}

export function TripThumbnail({ thumbnailPath }: TripThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const vertices = projectThumbnailPath(thumbnailPath, SIZE - 2 * MARGIN);
  const tileStyle = [styles.tile, { backgroundColor: colors.primaryContainer }];
  if (vertices.length < 2) {
    return (
      <View style={tileStyle}>
        <Icon name="route" size={32} color="onPrimaryContainer" />
      </View>
    );
  }
  const [startX, startY] = vertices[0];
  const [endX, endY] = vertices[vertices.length - 1];
  const dotProps = { r: 3.75, stroke: markerColors.outline, strokeWidth: 1.5 };
  return (
    <View style={tileStyle}>
      <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`${-MARGIN} ${-MARGIN} ${SIZE} ${SIZE}`}>
        <Polyline
          points={vertices.join(' ')}
          fill="none"
          stroke={colors.onPrimaryContainer}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={endX} cy={endY} fill={markerColors.end} {...dotProps} />
        <Circle cx={startX} cy={startY} fill={markerColors.start} {...dotProps} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
