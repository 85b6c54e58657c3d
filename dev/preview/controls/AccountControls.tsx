import type { ReactElement } from 'react';

import { ACCOUNT_PRESETS } from '../accountPresets';
import { PHONE_SETTINGS_KEY } from '../phoneSettings';
import { OptionGroup } from './OptionGroup';

function reinstallApp(presetName: string): void {
  // Storage is reset as the page unloads, after the running app's last write.
  window.addEventListener('pagehide', () => {
    sessionStorage.clear();
    sessionStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(ACCOUNT_PRESETS[presetName]));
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
