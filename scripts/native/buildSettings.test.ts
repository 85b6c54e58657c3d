import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { ROOT_DIRECTORY } from '../paths';
import { findInlineComments, findSettingErrors, SETTING_RULES } from './buildSettings';

const EXAMPLE_SETTINGS = parseEnv(readFileSync(path.join(ROOT_DIRECTORY, '.env.example'), 'utf8'));
const IOS_RELEASE_SETTINGS = {
  ...EXAMPLE_SETTINGS,
  GOOGLE_MAPS_IOS_API_KEY: 'maps-key',
  FIREBASE_API_KEY: 'firebase-key',
  FIREBASE_PROJECT_ID: 'sternlight',
  FIREBASE_APP_ID: '1:1:web:1',
  BACKGROUND_GEOLOCATION_IOS_LICENSE: 'license',
  TERMS_URL: 'https://sternlight.test/terms',
  PRIVACY_URL: 'https://sternlight.test/privacy',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
};

it('lists every setting in the example file', () => {
  expect(Object.keys(EXAMPLE_SETTINGS).sort()).toEqual(Object.keys(SETTING_RULES).sort());
});

it("requires only the platform's Maps key for a debug build from the example file", () => {
  expect(findSettingErrors(EXAMPLE_SETTINGS, 'android', 'debug')).toEqual([
    'GOOGLE_MAPS_ANDROID_API_KEY is not set in .env',
  ]);
});

it("accepts an iOS release without Android's settings", () => {
  expect(findSettingErrors(IOS_RELEASE_SETTINGS, 'ios', 'release')).toEqual([]);
});

it('names every missing setting of a release', () => {
  const settings = { ...IOS_RELEASE_SETTINGS, FIREBASE_API_KEY: '', PRIVACY_URL: undefined };

  expect(findSettingErrors(settings, 'ios', 'release')).toEqual([
    'FIREBASE_API_KEY is not set in .env',
    'PRIVACY_URL is not set in .env',
  ]);
});

it.each([
  ['SEAMARK_TILE_URL', 'http://tiles.test/{z}/{x}/{y}.png', 'must be an https URL'],
  ['SEAMARK_TILE_URL', 'https://tiles.test/', 'must contain {z}, {x} and {y}'],
  ['TERMS_URL', 'sternlight.test/terms', 'must be an https URL'],
  ['FIREBASE_API_KEY', 'firebase key', 'must not contain spaces'],
  [
    'GOOGLE_IOS_CLIENT_ID',
    'com.googleusercontent.apps.1',
    'must end with .apps.googleusercontent.com',
  ],
])('rejects %s=%s', (name, value, expectedReason) => {
  const settings = { ...IOS_RELEASE_SETTINGS, [name]: value };

  expect(findSettingErrors(settings, 'ios', 'release')).toEqual([
    `${name} in .env ${expectedReason}`,
  ]);
});

it('rejects a comment after a value, but not one on its own line', () => {
  const settingsText = 'FIREBASE_API_KEY=key # production\nFIREBASE_APP_ID=\n# TERMS_URL=x # old';

  expect(findInlineComments(settingsText)).toEqual([
    'FIREBASE_API_KEY in .env must not have a comment on its line',
  ]);
});
