import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { ListenerContext } from './context';
import { startActiveTripsListener } from './tracking/activeTripsListener';
import { startBackgroundTracking } from './tracking/backgroundTracking';
import { createFixPipeline } from './tracking/fixPipeline';
import { startForegroundTracking } from './tracking/foregroundTracking';
import { startPositionUploads } from './tracking/positionUploads';
import { startTrackArchiving } from './tracking/trackArchiving';
import { startTripUploads } from './tracking/tripUploads';

export function startTrackingListeners(context: ListenerContext): Unsubscribe {
  const pipeline = createFixPipeline(context);
  return combineSubscriptions([
    startBackgroundTracking(context, pipeline),
    startForegroundTracking(context, pipeline),
    startActiveTripsListener(context),
    startPositionUploads(context),
    startTrackArchiving(context),
    startTripUploads(context),
  ]);
}
