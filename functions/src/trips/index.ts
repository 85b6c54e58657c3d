import type { ServerContext, ServerFeature } from '../core/context';

export function createTripsFeature(_context: ServerContext): ServerFeature {
  return { functions: {}, jobs: [] };
}
