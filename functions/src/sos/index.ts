import { acknowledgeSosEndpoint, syncSosEndpoint } from '../../../domain/sos/sosEndpoints';
import { createCallable } from '../core/callable';
import type { ServerContext, ServerFeature } from '../core/context';
import { acknowledgeSos } from './acknowledgeSos';
import { endSosAlerts, purgeSosAlerts, repeatSosFanOut } from './sosJobs';
import { syncSos } from './syncSos';

export function createSosFeature(context: ServerContext): ServerFeature {
  return {
    functions: {
      // An SOS is rare, so without a running instance nearly every one would wait for a cold start.
      ...createCallable(context, syncSosEndpoint, syncSos, { minInstances: 1, memory: '512MiB' }),
      ...createCallable(context, acknowledgeSosEndpoint, acknowledgeSos),
    },
    jobs: [
      { name: 'repeatSosFanOut', intervalMinutes: 1, run: now => repeatSosFanOut(context, now) },
      { name: 'endSosAlerts', intervalMinutes: 1, run: now => endSosAlerts(context, now) },
      { name: 'purgeSosAlerts', intervalMinutes: 30, run: now => purgeSosAlerts(context, now) },
    ],
  };
}
