import { sum } from 'es-toolkit';

import type { Coordinates } from '../../domain/geo/coordinates';
import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
} from '../../domain/geo/geodesy';
import { SECOND_MS } from '../../domain/time';
import { MPH_PER_MPS } from '../../domain/units';

export interface Motion extends Coordinates {
  speedMph: number;
  headingDeg: number;
}

interface Route {
  speedMph: number;
  /** A closed loop of `[lat, lon]` pairs in San Francisco Bay. */
  waypoints: [number, number][];
}

// prettier-ignore
export const ROUTES = {
  alcatraz: { speedMph: 6.2, waypoints: [[37.8295, -122.4335], [37.8375, -122.4245], [37.8345, -122.4195], [37.8315, -122.4275], [37.8255, -122.4335]] },
  pointBlunt: { speedMph: 7.4, waypoints: [[37.8495, -122.4045], [37.8605, -122.4085], [37.8625, -122.4015], [37.8525, -122.3995]] },
  pointKnox: { speedMph: 3.1, waypoints: [[37.8465, -122.4555], [37.8505, -122.4505], [37.8545, -122.4565], [37.8505, -122.4595]] },
  cityFront: { speedMph: 3.4, waypoints: [[37.8125, -122.4345], [37.8135, -122.4245], [37.8155, -122.4265], [37.8145, -122.4365]] },
  treasureIsland: { speedMph: 18, waypoints: [[37.8125, -122.3995], [37.8245, -122.4025], [37.8265, -122.3955], [37.8115, -122.3935]] },
  southampton: { speedMph: 5.6, waypoints: [[37.8815, -122.4105], [37.8885, -122.4185], [37.8905, -122.4095], [37.8835, -122.4055]] },
  goldenGate: { speedMph: 2, waypoints: [[37.8155, -122.4595], [37.8195, -122.4545], [37.8215, -122.4605]] },
} satisfies Record<string, Route>;

export type RouteName = keyof typeof ROUTES;

/** Returns where a boat that follows the route endlessly is at `now`. */
export function calculateRouteMotion(routeName: RouteName, now: number): Motion {
  const { speedMph, waypoints } = ROUTES[routeName];
  const points = waypoints.map(([lat, lon]) => ({ lat, lon }));
  const legs = points.map((start, index) => ({ start, end: points[(index + 1) % points.length] }));
  const legLengthsM = legs.map(({ start, end }) => calculateDistanceM(start, end));

  let remainingM = ((now / SECOND_MS) * (speedMph / MPH_PER_MPS)) % sum(legLengthsM);
  let legIndex = 0;
  while (remainingM > legLengthsM[legIndex]) {
    remainingM -= legLengthsM[legIndex++];
  }
  const { start, end } = legs[legIndex];
  const headingDeg = calculateBearingDeg(start, end);
  return { ...calculateDestination(start, remainingM, headingDeg), speedMph, headingDeg };
}
