import { useState } from 'react';

import { calculateViewportShift, type Viewport } from '../../../domain/geo/viewport';

const MIN_SHIFT_POINTS = 12;

/**
 * Keeps returning the same object until an edge of `viewport` has moved noticeably. A camera that
 * follows a boat moves at every fix, which must not reload the chart.
 */
export function useSettledViewport(viewport: Viewport): Viewport {
  const [settledViewport, setSettledViewport] = useState(viewport);
  if (calculateViewportShift(settledViewport, viewport) >= MIN_SHIFT_POINTS) {
    setSettledViewport(viewport);
  }
  return settledViewport;
}
