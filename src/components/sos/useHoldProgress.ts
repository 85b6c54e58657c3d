import { useEffect, useState } from 'react';

import { SOS_HOLD_DURATION_MS } from '../../../domain/sos/sosAlert';
import { startInterval } from '../../utils/subscription';

const FRAME_INTERVAL_MS = 16;

/** Returns the elapsed fraction of the SOS hold, and 0 while `isHolding` is false. */
export function useHoldProgress(isHolding: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (!isHolding) {
      setElapsedMs(0);
      return undefined;
    }
    const startedAt = Date.now();
    return startInterval(() => setElapsedMs(Date.now() - startedAt), FRAME_INTERVAL_MS);
  }, [isHolding]);

  return Math.min(elapsedMs / SOS_HOLD_DURATION_MS, 1);
}
