import { syncHazardReportEndpoint } from '../../../domain/alerts/hazardReport';
import { createCallable } from '../core/callable';
import type { ServerContext, ServerFeature } from '../core/context';
import { deleteExpiredAlerts } from './deleteExpiredAlerts';
import type { AlertsDependencies } from './dependencies';
import { importWeatherAlerts } from './importWeatherAlerts';
import { importWeatherObservations } from './importWeatherObservations';
import { syncHazardReport } from './syncHazardReport';

export function createAlertsFeature(context: ServerContext & AlertsDependencies): ServerFeature {
  return {
    functions: createCallable(context, syncHazardReportEndpoint, syncHazardReport),
    jobs: [
      {
        name: 'importWeatherAlerts',
        intervalMinutes: 2,
        run: async now => importWeatherAlerts(context, context.getWeatherAlertsUrl(), now),
      },
      {
        name: 'importWeatherObservations',
        intervalMinutes: 10,
        run: async now =>
          importWeatherObservations(context, context.getWeatherObservationsUrl(), now),
      },
      {
        name: 'deleteExpiredAlerts',
        intervalMinutes: 15,
        run: now => deleteExpiredAlerts(context, now),
      },
    ],
  };
}
