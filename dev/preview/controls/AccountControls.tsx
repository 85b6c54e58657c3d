import type { ReactElement } from 'react';

import { FREE_BOATER, NEW_ACCOUNT_ID, PLUS_BOATER } from '../../seed/accounts';
import { PHONE_SETTINGS_KEY, type PhoneSettings } from '../phoneSettings';
import { OptionGroup } from './OptionGroup';

const FRESH_INSTALL: Partial<PhoneSettings> = {
  gps: { lat: 37.8365, lon: -122.4405, speedMph: 0, headingDeg: 0 },
  permissions: {
    location: 'requestable',
    backgroundLocation: 'requestable',
    notifications: 'requestable',
  },
};

const ACCOUNT_SETTINGS = {
  plus: { loginId: PLUS_BOATER.id, gps: PLUS_BOATER.routeName },
  free: { loginId: FREE_BOATER.id, gps: FREE_BOATER.routeName },
  new: { ...FRESH_INSTALL, loginId: NEW_ACCOUNT_ID },
  signedOut: { ...FRESH_INSTALL, loginId: null },
} satisfies Record<string, Partial<PhoneSettings>>;

function reinstallApp(accountName: keyof typeof ACCOUNT_SETTINGS): void {
  // Storage is reset as the page unloads, after the running app's last write.
  window.addEventListener('pagehide', () => {
    sessionStorage.clear();
    sessionStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(ACCOUNT_SETTINGS[accountName]));
  });
  window.location.reload();
}

export function AccountControls(): ReactElement {
  return (
    <OptionGroup
      legend="Restart as"
      labels={{ plus: 'Plus', free: 'Free', new: 'New', signedOut: 'Signed out' }}
      onChange={reinstallApp}
    />
  );
}
