import type { ServerContext, ServerFeature } from '../core/context';
import type { PlacesDependencies } from './dependencies';

export function createPlacesFeature(_context: ServerContext & PlacesDependencies): ServerFeature {
  return { functions: {}, jobs: [] };
}
