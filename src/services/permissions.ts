export type PermissionName = 'location' | 'backgroundLocation' | 'notifications';

/** `requestable`: the system prompt can be shown. `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionsService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
