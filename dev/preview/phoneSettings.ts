import type { PermissionStatuses } from '../fakes/fakePermissions';
import type { Motion, RouteName } from '../seed/routes';

/** `timeout`: the phone reports a connection, and no request is answered. */
export type NetworkMode = 'online' | 'timeout' | 'offline';

/** The simulated phone of one browser tab. */
export interface PhoneSettings {
  network: NetworkMode;
  permissions: PermissionStatuses;
  /** A route to follow, a position that advances by its speed and heading, or null for no fix. */
  gps: RouteName | Motion | null;
  isForeground: boolean;
  /** A test account to sign in to at the next page load. */
  loginId: string | null;
}

export const PHONE_SETTINGS_KEY = 'preview:phoneSettings';
