import type { ServerContext, ServerFeature } from '../core/context';

export function createCrewFeature(_context: ServerContext): ServerFeature {
  return { functions: {}, jobs: [] };
}
