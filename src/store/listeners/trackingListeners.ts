import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { ListenerContext } from './context';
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
    startPositionUploads(context),
    startTrackArchiving(context),
    startTripUploads(context),
  ]);
}
