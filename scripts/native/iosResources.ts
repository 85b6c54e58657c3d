import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync } from 'node:fs';
import path from 'node:path';

import type { BuildSettings, BuildType } from './buildSettings';

/** Returns the Info.plist entries that depend on `.env` or on the build type. */
export function createPlistEntries(
  settings: BuildSettings,
  buildType: BuildType,
): Record<string, unknown> {
  const entries: Record<string, unknown> = { GMSApiKey: settings.GOOGLE_MAPS_IOS_API_KEY };
  if (settings.GOOGLE_IOS_CLIENT_ID) {
    const reversedClientId = settings.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
    entries.CFBundleURLTypes = [{ CFBundleURLSchemes: [reversedClientId] }];
  }
  if (buildType === 'release') {
    entries.TSLocationManagerLicense = settings.BACKGROUND_GEOLOCATION_IOS_LICENSE;
  } else {
    // Metro and the Firebase emulators use plain HTTP.
    entries.NSAppTransportSecurity = { NSAllowsLocalNetworking: true };
  }
  return entries;
}

/** Completes the built app in `appDirectory` before Xcode signs it. */
export function writeIosResources(
  chartPath: string,
  plistEntries: Record<string, unknown>,
  appDirectory: string,
): void {
  if (existsSync(chartPath)) {
    copyFileSync(chartPath, path.join(appDirectory, path.basename(chartPath)));
  }
  const plistPath = path.join(appDirectory, 'Info.plist');
  for (const [key, value] of Object.entries(plistEntries)) {
    const typedValue =
      typeof value === 'string' ? ['-string', value] : ['-json', JSON.stringify(value)];
    execFileSync('plutil', ['-replace', key, ...typedValue, plistPath], { stdio: 'inherit' });
  }
}
