import { createContext } from 'react';

/** The scale of the enclosing map, rounded to a power of 2 so that a pan does not change it. */
export const MetersPerPointContext = createContext(1);

export function roundMetersPerPoint(metersPerPoint: number): number {
  return 2 ** Math.round(Math.log2(metersPerPoint));
}
