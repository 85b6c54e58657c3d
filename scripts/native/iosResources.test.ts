import { createPlistEntries } from './iosResources';

it('registers the reversed Google client id as a URL scheme', () => {
  const settings = { GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com' };

  expect(createPlistEntries(settings, 'release').CFBundleURLTypes).toEqual([
    { CFBundleURLSchemes: ['com.googleusercontent.apps.1-ios'] },
  ]);
});

it('adds the Maps key and the tracking license to a release', () => {
  const settings = {
    GOOGLE_MAPS_IOS_API_KEY: 'key',
    BACKGROUND_GEOLOCATION_IOS_LICENSE: 'license',
  };

  expect(createPlistEntries(settings, 'release')).toMatchObject({
    GMSApiKey: 'key',
    TSLocationManagerLicense: 'license',
  });
});

it.each([
  ['debug', { NSAllowsLocalNetworking: true }],
  ['release', undefined],
] as const)(
  'sets the App Transport Security exception of a %s build to %j',
  (buildType, expected) => {
    expect(createPlistEntries({}, buildType).NSAppTransportSecurity).toEqual(expected);
  },
);
