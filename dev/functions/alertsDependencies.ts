import type { AlertsDependencies } from '../../functions/src/alerts/dependencies';
import { SAMPLE_ALERTS_URL, SAMPLE_OBSERVATIONS_URL } from '../feeds';

export function createDevAlertsDependencies(): AlertsDependencies {
  return {
    getWeatherAlertsUrl: () => SAMPLE_ALERTS_URL,
    getWeatherObservationsUrl: () => SAMPLE_OBSERVATIONS_URL,
  };
}
