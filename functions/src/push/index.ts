import type { ServerContext, ServerFeature } from '../core/context';
import { deleteExpiredPushes, retryPushDeliveries } from './pushJobs';

export function createPushFeature(context: ServerContext): ServerFeature {
  return {
    functions: {},
    jobs: [
      {
        name: 'retryPushDeliveries',
        intervalMinutes: 1,
        run: now => retryPushDeliveries(context, now),
      },
      {
        name: 'deleteExpiredPushes',
        intervalMinutes: 10,
        run: now => deleteExpiredPushes(context, now),
      },
    ],
  };
}
