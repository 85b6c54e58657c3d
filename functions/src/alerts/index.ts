import type { ServerContext, ServerFeature } from '../core/context';
import type { AlertsDependencies } from './dependencies';

export function createAlertsFeature(_context: ServerContext & AlertsDependencies): ServerFeature {
  return { functions: {}, jobs: [] };
}
