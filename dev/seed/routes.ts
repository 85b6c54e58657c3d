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
  alcatraz: { speedMph: 6.2, waypoints: [[37.8295, -122.4335], [37.8385, -122.4215], [37.8345, -122.4125], [37.8325, -122.4235], [37.8245, -122.4345]] },
  pointBlunt: { speedMph: 7.4, waypoints: [[37.8445, -122.4045], [37.8625, -122.4085], [37.8665, -122.4005], [37.8505, -122.3965]] },
  pointKnox: { speedMph: 3.1, waypoints: [[37.8405, -122.4525], [37.8465, -122.4425], [37.8495, -122.4505], [37.8465, -122.4565]] },
  cityFront: { speedMph: 3.4, waypoints: [[37.8125, -122.4445], [37.8135, -122.4285], [37.8175, -122.4305], [37.8165, -122.4465]] },
  treasureIsland: { speedMph: 18, waypoints: [[37.8125, -122.3985], [37.8305, -122.4025], [37.8345, -122.3905], [37.8105, -122.3855]] },
  southampton: { speedMph: 5.6, waypoints: [[37.8745, -122.4105], [37.8885, -122.4185], [37.8905, -122.4095], [37.8765, -122.4035]] },
  goldenGate: { speedMph: 2, waypoints: [[37.8195, -122.4625], [37.8245, -122.4525], [37.8275, -122.4615]] },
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
