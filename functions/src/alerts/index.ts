import { syncHazardReportEndpoint } from '../../../domain/alerts/hazardReport';
import { createCallable } from '../core/callable';
import type { ServerContext, ServerFeature } from '../core/context';
import { deleteExpiredAlerts } from './deleteExpiredAlerts';
import type { AlertsDependencies } from './dependencies';
import { importWeatherAlerts } from './importWeatherAlerts';
import { importWeatherObservations } from './importWeatherObservations';
import { syncHazardReport } from './syncHazardReport';

/** Called when a job runs, because the Firebase CLI loads this module without the settings. */
function requireFeedUrl(url: string | null, settingName: string): string {
  if (url === null) {
    throw new Error(`${settingName} is not set, so its feed cannot be imported`);
  }
  return url;
}

export function createAlertsFeature(context: ServerContext & AlertsDependencies): ServerFeature {
  return {
    functions: createCallable(context, syncHazardReportEndpoint, syncHazardReport),
    jobs: [
      {
        name: 'importWeatherAlerts',
        intervalMinutes: 2,
        run: async now => {
          const feedUrl = requireFeedUrl(context.weatherAlertsUrl, 'WEATHER_ALERTS_URL');
          await importWeatherAlerts(context, feedUrl, now);
        },
      },
      {
        name: 'importWeatherObservations',
        intervalMinutes: 10,
        run: async now => {
          const feedUrl = requireFeedUrl(
            context.weatherObservationsUrl,
            'WEATHER_OBSERVATIONS_URL',
          );
          await importWeatherObservations(context, feedUrl, now);
        },
      },
      {
        name: 'deleteExpiredAlerts',
        intervalMinutes: 15,
        run: now => deleteExpiredAlerts(context, now),
      },
    ],
  };
}
