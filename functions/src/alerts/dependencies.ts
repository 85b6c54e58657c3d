export interface AlertsDependencies {
  /** Active alerts in the NWS GeoJSON format, or null when the operator has set no address. */
  weatherAlertsUrl: string | null;
  /** Observations in the format of NDBC's `latest_obs.txt`, or null likewise. */
  weatherObservationsUrl: string | null;
}

export function createAlertsDependencies(): AlertsDependencies {
  return {
    weatherAlertsUrl: process.env.WEATHER_ALERTS_URL || null,
    weatherObservationsUrl: process.env.WEATHER_OBSERVATIONS_URL || null,
  };
}
