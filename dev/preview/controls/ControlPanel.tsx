import './controls.css';

import type { ReactElement } from 'react';

import type { PermissionName } from '../../../src/services/permissions';
import type { SimulatedPhone } from '../simulatedPhone';
import { AccountControls } from './AccountControls';
import { OptionGroup } from './OptionGroup';
import { PositionControls } from './PositionControls';
import { StoreControls } from './StoreControls';
import { useObservableValue } from './useObservableValue';

const PERMISSION_LEGENDS: [PermissionName, string][] = [
  ['location', 'Location permission'],
  ['backgroundLocation', 'Background permission'],
  ['notifications', 'Notification permission'],
];

interface ControlPanelProps {
  phone: SimulatedPhone;
}

export function ControlPanel({ phone }: ControlPanelProps): ReactElement {
  const { fakes, updateSettings } = phone;
  const { gps, network, permissions, isForeground } = useObservableValue(phone.settings);
  return (
    <aside className="controls">
      <h1>Sternlight preview</h1>
      <p>
        Each tab is its own phone.{' '}
        <a href="/?account=free" target="_blank" rel="noopener">
          Open a second boater
        </a>{' '}
        to receive your SOS.
      </p>
      <AccountControls />
      <PositionControls gps={gps} onChange={value => updateSettings({ gps: value })} />
      <OptionGroup
        legend="Network"
        labels={{ online: 'Online', timeout: 'Timing out', offline: 'Offline' }}
        value={network}
        onChange={value => updateSettings({ network: value })}
      />
      <OptionGroup
        legend="App"
        labels={{ foreground: 'Open', background: 'Screen locked' }}
        value={isForeground ? 'foreground' : 'background'}
        onChange={value => updateSettings({ isForeground: value === 'foreground' })}
      />
      {PERMISSION_LEGENDS.map(([name, legend]) => (
        <OptionGroup
          key={name}
          legend={legend}
          labels={{ granted: 'Allowed', requestable: 'Not asked', blocked: 'Denied' }}
          value={permissions[name]}
          onChange={status => updateSettings({ permissions: { ...permissions, [name]: status } })}
        />
      ))}
      <StoreControls billing={fakes.billing} />
    </aside>
  );
}
