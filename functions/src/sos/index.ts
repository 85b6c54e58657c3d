import type { ServerContext, ServerFeature } from '../core/context';

export function createSosFeature(_context: ServerContext): ServerFeature {
  return { functions: {}, jobs: [] };
}
