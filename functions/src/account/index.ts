import type { ServerContext, ServerFeature } from '../core/context';
import type { AccountDependencies } from './dependencies';

export function createAccountFeature(_context: ServerContext & AccountDependencies): ServerFeature {
  return { functions: {}, jobs: [] };
}
