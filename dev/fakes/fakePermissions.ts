import type {
  PermissionName,
  PermissionsService,
  PermissionStatus,
} from '../../src/services/permissions';
import { createObservableValue, type ObservableValue } from './observableValue';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export const DEFAULT_PERMISSIONS: PermissionStatuses = {
  location: 'granted',
  backgroundLocation: 'requestable',
  notifications: 'granted',
};

export interface FakePermissions extends PermissionsService {
  statuses: ObservableValue<PermissionStatuses>;
  requestedNames: PermissionName[];
  settingsOpenCount: ObservableValue<number>;
}

/** A request grants a `requestable` permission and leaves a `blocked` one blocked. */
export function createFakePermissions(): FakePermissions {
  const statuses = createObservableValue(DEFAULT_PERMISSIONS);
  const settingsOpenCount = createObservableValue(0);
  const requestedNames: PermissionName[] = [];
  return {
    statuses,
    requestedNames,
    settingsOpenCount,
    getStatus: async name => statuses.getValue()[name],
    async requestPermission(name) {
      requestedNames.push(name);
      if (statuses.getValue()[name] === 'requestable') {
        statuses.setValue({ ...statuses.getValue(), [name]: 'granted' });
      }
      return statuses.getValue()[name];
    },
    openSettings: async () => settingsOpenCount.setValue(settingsOpenCount.getValue() + 1),
  };
}
