import type { ReactElement } from 'react';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import { projectThumbnailPath } from '../../../domain/trips/thumbnail';
import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';
import { markerColors } from '../../theme/chartColors';
import { IconTile } from '../common';

const SIZE = 72;
const MARGIN = 11;

interface TripThumbnailProps {
  thumbnailPath: string;
}

export function TripThumbnail({ thumbnailPath }: TripThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const vertices = projectThumbnailPath(thumbnailPath, SIZE - 2 * MARGIN);
  if (vertices.length < 2) {
    return <IconTile icon="route" size={SIZE} />;
  }
  const [startX, startY] = vertices[0];
  const [endX, endY] = vertices[vertices.length - 1];
  const dotProps = { r: 3.75, stroke: markerColors.outline, strokeWidth: 1.5 };
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`${-MARGIN} ${-MARGIN} ${SIZE} ${SIZE}`}>
      <Rect
        x={-MARGIN}
        y={-MARGIN}
        width={SIZE}
        height={SIZE}
        rx={radii.control}
        fill={colors.primaryContainer}
      />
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
  );
}
