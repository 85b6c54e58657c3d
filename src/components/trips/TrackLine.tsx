import { memo, type ReactElement } from 'react';

import type { TrackPoint } from '../../../domain/trips/track';
import { listTrackLines } from '../../../domain/trips/trackLines';
import { useTheme } from '../../contexts/ThemeContext';
import { MapLine } from '../map';

interface TrackLineProps {
  points: TrackPoint[];
}

/** Draws a track on a map, with nothing across its gaps. */
export const TrackLine = memo(function TrackLineContent({ points }: TrackLineProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <>
      {listTrackLines(points).map((coordinates, index) => (
        <MapLine
          key={index}
          coordinates={coordinates}
          color={isDark ? colors.onBrandSecondary : colors.brand}
          casingColor={colors.background}
        />
      ))}
    </>
  );
});
