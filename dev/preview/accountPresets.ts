import { FREE_BOATER, NEW_ACCOUNT_ID, PLUS_BOATER } from '../seed/accounts';
import { DEFAULT_PERMISSIONS } from '../fakes/fakePermissions';
import type { PhoneSettings } from './phoneSettings';

const INSTALLED_PHONE = {
  network: 'online',
  isForeground: true,
  permissions: DEFAULT_PERMISSIONS,
} as const;

const FRESH_INSTALL = {
  ...INSTALLED_PHONE,
  gps: { lat: 37.8365, lon: -122.4405, speedMph: 0, headingDeg: 0 },
  permissions: {
    location: 'requestable',
    backgroundLocation: 'requestable',
    notifications: 'requestable',
  },
} as const;

export const ACCOUNT_PRESETS: Record<string, PhoneSettings> = {
  plus: { ...INSTALLED_PHONE, loginId: PLUS_BOATER.id, gps: PLUS_BOATER.routeName },
  free: { ...INSTALLED_PHONE, loginId: FREE_BOATER.id, gps: FREE_BOATER.routeName },
  new: { ...FRESH_INSTALL, loginId: NEW_ACCOUNT_ID },
  signedOut: { ...FRESH_INSTALL, loginId: null },
};

/** A new tab starts with the preset in its `account` query parameter, by default `plus`. */
export function getInitialSettings(): PhoneSettings {
  const presetName = new URLSearchParams(window.location.search).get('account') ?? '';
  return ACCOUNT_PRESETS[presetName] ?? ACCOUNT_PRESETS.plus;
}
