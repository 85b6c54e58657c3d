import type { SocialSignInService } from '../../src/services/socialSignIn';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import { fakeSocialSignIn } from './fakeSocialSignIn';

/** The fakes that the browser preview and the Jest tests both use. */
export interface DeviceFakes {
  billing: FakeBilling;
  device: FakeDevice;
  location: FakeLocation;
  backgroundLocation: FakeLocation;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  sharing: FakeSharing;
  socialSignIn: SocialSignInService;
}

export function createDeviceFakes(): DeviceFakes {
  const device = createFakeDevice();
  const location = createFakeLocation(device.isForeground);
  return {
    billing: createFakeBilling(),
    device,
    location,
    backgroundLocation: location,
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    sharing: createFakeSharing(),
    socialSignIn: fakeSocialSignIn,
  };
}
