import { getServerTimeEndpoint } from '../../../domain/position/clock';
import { createCallable } from '../core/callable';
import type { ServerContext, ServerFeature } from '../core/context';
import { deleteStalePositions } from './deleteStalePositions';

export function createPositionsFeature(context: ServerContext): ServerFeature {
  return {
    functions: createCallable(context, getServerTimeEndpoint, async (_context, { now }) => ({
      serverTime: now,
    })),
    jobs: [
      {
        name: 'deleteStalePositions',
        intervalMinutes: 60,
        run: now => deleteStalePositions(context, now),
      },
    ],
  };
}
