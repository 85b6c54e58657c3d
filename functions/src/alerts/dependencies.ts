import { requireSetting } from '../core/settings';

export interface AlertsDependencies {
  /** Active alerts in the NWS GeoJSON format. */
  getWeatherAlertsUrl: () => string;
  /** Observations in the format of NDBC's `latest_obs.txt`. */
  getWeatherObservationsUrl: () => string;
}

export function createAlertsDependencies(): AlertsDependencies {
  return {
    getWeatherAlertsUrl: () => requireSetting('WEATHER_ALERTS_URL'),
    getWeatherObservationsUrl: () => requireSetting('WEATHER_OBSERVATIONS_URL'),
  };
}
