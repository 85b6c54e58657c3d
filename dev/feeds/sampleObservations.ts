import { MINUTE_MS } from '../../domain/time';
import { OBSERVATIONS_HEADER } from './feedFormats';

const REPORT_INTERVAL_MS = 10 * MINUTE_MS;

/** Returns the reports of invented stations at `now`. */
export function createSampleObservations(now: number): string {
  const observedAt = new Date(now - (now % REPORT_INTERVAL_MS));
  const time = observedAt.toISOString().split(/\D/).slice(0, 5).join(' ');
  return `${OBSERVATIONS_HEADER}
GATE1 37.8200 -122.4480 ${time} 265  9.4 13.0 1.1  5 13.9 13.3
PIER1 37.8115 -122.4080 ${time} 275  6.3  9.1  MM MM 15.0 14.1
ANGL1 37.8500 -122.4290 ${time} 245  8.5 11.8  MM MM 14.4   MM
BERK1 37.8560 -122.3600 ${time} 250  7.6 10.3 0.7  3 15.6 15.0
RICH1 37.9150 -122.4150 ${time} 205  4.9  6.7  MM MM 16.1 15.4
SBAR1 37.7700 -122.6200 ${time} 305 15.2 19.0 3.2 11 12.2 11.7
`;
}
