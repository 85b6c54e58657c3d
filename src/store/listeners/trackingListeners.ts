import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { ListenerContext } from './context';
import { startBackgroundTracking } from './tracking/backgroundTracking';
import { createFixHandler } from './tracking/fixHandler';
import { startForegroundTracking } from './tracking/foregroundTracking';
import { startPositionUploads } from './tracking/positionUploads';
import { startTrackArchiving } from './tracking/trackArchiving';
import { startTripUploads } from './tracking/tripUploads';

export function startTrackingListeners(context: ListenerContext): Unsubscribe {
  const handleFix = createFixHandler(context);
  return combineSubscriptions([
    startBackgroundTracking(context, handleFix),
    startForegroundTracking(context, handleFix),
    startPositionUploads(context),
    startTrackArchiving(context),
    startTripUploads(context),
  ]);
}
