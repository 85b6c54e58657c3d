import { deleteTripEndpoint, enableBackgroundTrackingEndpoint } from '../../../domain/trips/trip';
import { createCallable } from '../core/callable';
import type { ServerContext, ServerFeature } from '../core/context';
import { deleteTrip } from './deleteTrip';
import { enableBackgroundTracking } from './enableBackgroundTracking';

export function createTripsFeature(context: ServerContext): ServerFeature {
  return {
    functions: {
      ...createCallable(context, enableBackgroundTrackingEndpoint, enableBackgroundTracking),
      ...createCallable(context, deleteTripEndpoint, deleteTrip),
    },
    jobs: [],
  };
}
