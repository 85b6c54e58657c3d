import BackgroundGeolocation, { type Config } from 'react-native-background-geolocation';

import { lightColors } from '../../theme';
import type { BackgroundPurpose } from '../location';
import { FIX_INTERVAL_MS } from './locationFix';
import { NOTIFICATION_ICON } from './notificationChannels';

const NOTIFICATIONS = {
  trip: {
    title: 'Recording your trip',
    text: 'Open Sternlight to end it.',
    color: lightColors.primary,
  },
  sos: {
    title: 'SOS active',
    text: 'Open Sternlight to see its status.',
    color: lightColors.danger,
  },
};

export function createBackgroundLocationConfig(purpose: BackgroundPurpose): Config {
  const { ActivityType, DesiredAccuracy, LocationFilterPolicy, LogLevel, PersistMode } =
    BackgroundGeolocation;
  return {
    geolocation: {
      desiredAccuracy: DesiredAccuracy.High,
      // Core Location's type for boats, which does not snap positions to roads.
      activityType: ActivityType.OtherNavigation,
      distanceFilter: 0,
      disableElasticity: true,
      locationUpdateInterval: FIX_INTERVAL_MS,
      fastestLocationUpdateInterval: FIX_INTERVAL_MS,
      // An anchored boat must keep reporting, or its position becomes stale.
      allowIdenticalLocations: true,
      pausesLocationUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // The level that is already granted, so that the library shows no prompt of its own.
      locationAuthorizationRequest: purpose === 'trip' ? 'Always' : 'WhenInUse',
      disableLocationAuthorizationAlert: true,
      // The app's own filter handles fixes from both location libraries.
      filter: { policy: LocationFilterPolicy.PassThrough, useKalman: false },
    },
    // A phone lies still on a boat under way, so motion sensors would report it as stationary.
    activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
    app: {
      // Android counts a swipe from the recent apps as termination, but JavaScript keeps running.
      stopOnTerminate: false,
      enableHeadless: true,
      startOnBoot: false,
      notification: {
        ...NOTIFICATIONS[purpose],
        channelName: 'Trip and SOS tracking',
        smallIcon: `drawable/${NOTIFICATION_ICON}`,
      },
    },
    // The library's database and log would hold positions outside the app's store.
    persistence: { persistMode: PersistMode.None },
    logger: { debug: false, logLevel: LogLevel.Off },
  };
}
