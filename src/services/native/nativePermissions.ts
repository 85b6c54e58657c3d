import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { PermissionName, PermissionsService, PermissionStatus } from '../permissions';

const IOS_WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const IOS_ALWAYS = 'ios.permission.LOCATION_ALWAYS';
const ANDROID_FINE = 'android.permission.ACCESS_FINE_LOCATION';
const ANDROID_COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const ANDROID_BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const ANDROID_10_API_LEVEL = 29;

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

interface SystemPermission {
  checkStatus(): Promise<SystemStatus>;
  showPrompt(): Promise<SystemStatus>;
}

/** An approximate location is kilometres off, which cannot place a boat or an SOS. */
async function requireFullAccuracy(status: SystemStatus): Promise<SystemStatus> {
  return status === 'granted' && (await checkLocationAccuracy()) === 'reduced' ? 'blocked' : status;
}

const notifications: SystemPermission = {
  checkStatus: async () => (await checkNotifications()).status,
  showPrompt: async () => (await requestNotifications(['alert', 'sound'])).status,
};

const iosLocation: SystemPermission = {
  checkStatus: () => check(IOS_WHEN_IN_USE).then(requireFullAccuracy),
  showPrompt: () => request(IOS_WHEN_IN_USE).then(requireFullAccuracy),
};

const iosBackgroundLocation: SystemPermission = {
  checkStatus: () => check(IOS_ALWAYS),
  showPrompt: () => request(IOS_ALWAYS),
};

const androidLocation: SystemPermission = {
  checkStatus: () => check(ANDROID_FINE),
  // Android 12 ignores a request for fine location that does not include coarse location.
  showPrompt: async () => (await requestMultiple([ANDROID_FINE, ANDROID_COARSE]))[ANDROID_FINE],
};

const androidBackgroundLocation: SystemPermission = {
  checkStatus: () => check(ANDROID_BACKGROUND),
  showPrompt: () => request(ANDROID_BACKGROUND),
};

function selectSystemPermissions(): Record<PermissionName, SystemPermission> {
  if (Platform.OS !== 'android') {
    return { notifications, location: iosLocation, backgroundLocation: iosBackgroundLocation };
  }
  // Before Android 10, the location permission includes the background.
  const backgroundLocation =
    Platform.Version < ANDROID_10_API_LEVEL ? androidLocation : androidBackgroundLocation;
  return { notifications, location: androidLocation, backgroundLocation };
}

export function createNativePermissions(): PermissionsService {
  const systemPermissions = selectSystemPermissions();
  // Android reports `blocked` only in the response to a request; a check reports `denied`.
  const lastResponses: Partial<Record<PermissionName, SystemStatus>> = {};
  return {
    async getStatus(name) {
      const status = await systemPermissions[name].checkStatus();
      const isBlocked =
        Platform.OS === 'android' && status === 'denied' && lastResponses[name] === 'blocked';
      return isBlocked ? 'blocked' : STATUSES[status];
    },
    async requestPermission(name) {
      const status = await systemPermissions[name].showPrompt();
      lastResponses[name] = status;
      return STATUSES[status];
    },
    openSettings: () => openSettings('application'),
  };
}
