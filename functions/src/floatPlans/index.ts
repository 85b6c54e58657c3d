import type { ServerContext, ServerFeature } from '../core/context';

export function createFloatPlansFeature(_context: ServerContext): ServerFeature {
  return { functions: {}, jobs: [] };
}
