import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../domain/time';
import { startInterval } from '../utils/subscription';

/** Returns the device time and re-renders every `intervalMs`. Call it in leaf components. */
export function useNow(intervalMs: number = SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => startInterval(() => setNow(Date.now()), intervalMs), [intervalMs]);
  return now;
}
