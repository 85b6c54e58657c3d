import * as permissionsLibrary from 'react-native-permissions';

import { setPlatform } from '../../../tests/support/nativePlatform';
import { createNativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const library = jest.mocked(permissionsLibrary);
const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  library.PERMISSIONS.ANDROID;

function createPermissions(os, version) {
  setPlatform(os, version);
  return createNativePermissions();
}

beforeEach(() => {
  library.check.mockResolvedValue('granted');
  library.checkLocationAccuracy.mockResolvedValue('full');
  library.requestMultiple.mockResolvedValue({ [ACCESS_FINE_LOCATION]: 'blocked' });
});

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('reports the system status %s as %s', async (systemStatus, expectedStatus) => {
  library.check.mockResolvedValue(systemStatus);

  expect(await createPermissions('ios').getStatus('location')).toBe(expectedStatus);
});

it('reports location as blocked when Precise Location is off on iOS', async () => {
  library.checkLocationAccuracy.mockResolvedValue('reduced');

  expect(await createPermissions('ios').getStatus('location')).toBe('blocked');
});

it('requests fine and coarse location together on Android', async () => {
  await createPermissions('android').requestPermission('location');

  expect(library.requestMultiple).toHaveBeenLastCalledWith([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
});

it.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
] as const)(
  'after a blocked request on Android, reports the system status %s as %s',
  async (systemStatus, expectedStatus) => {
    const permissions = createPermissions('android');
    await permissions.requestPermission('location');
    library.check.mockResolvedValue(systemStatus);

    expect(await permissions.getStatus('location')).toBe(expectedStatus);
  },
);

it.each([
  ['ios', 18, library.PERMISSIONS.IOS.LOCATION_ALWAYS],
  ['android', 29, ACCESS_BACKGROUND_LOCATION],
  ['android', 28, ACCESS_FINE_LOCATION],
])('checks background location on %s %d with %s', async (os, version, expectedPermission) => {
  await createPermissions(os, version).getStatus('backgroundLocation');

  expect(library.check).toHaveBeenLastCalledWith(expectedPermission);
});

it('requests notifications with alerts and sound', async () => {
  await createPermissions('ios').requestPermission('notifications');

  expect(library.requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});
