import type { ServerContext, ServerFeature } from '../core/context';
import type { ShareLinksDependencies } from './dependencies';

export function createShareLinksFeature(
  _context: ServerContext & ShareLinksDependencies,
): ServerFeature {
  return { functions: {}, jobs: [] };
}
