import type { ServerContext, ServerFeature } from '../core/context';

export function createPushFeature(_context: ServerContext): ServerFeature {
  return { functions: {}, jobs: [] };
}
