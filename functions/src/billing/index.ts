import type { ServerContext, ServerFeature } from '../core/context';
import type { BillingDependencies } from './dependencies';

export function createBillingFeature(_context: ServerContext & BillingDependencies): ServerFeature {
  return { functions: {}, jobs: [] };
}
