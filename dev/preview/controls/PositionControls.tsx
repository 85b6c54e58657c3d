import { useState, type ReactElement } from 'react';

import { calculateRouteMotion, type RouteName } from '../../seed/routes';
import type { PhoneSettings } from '../phoneSettings';
import { OptionGroup } from './OptionGroup';

type GpsMode = 'route' | 'fixed' | 'none';

interface PositionControlsProps {
  gps: PhoneSettings['gps'];
  onChange: (gps: PhoneSettings['gps']) => void;
}

function getGpsMode(gps: PhoneSettings['gps']): GpsMode {
  if (gps === null) {
    return 'none';
  }
  return typeof gps === 'string' ? 'route' : 'fixed';
}

export function PositionControls({ gps, onChange }: PositionControlsProps): ReactElement {
  const [routeName] = useState<RouteName>(typeof gps === 'string' ? gps : 'pointKnox');

  function handleModeChange(mode: GpsMode): void {
    const fixed = { ...calculateRouteMotion(routeName, Date.now()), speedMph: 0 };
    onChange({ route: routeName, fixed, none: null }[mode]);
  }

  function handleMove(form: FormData): void {
    onChange({
      lat: Number(form.get('lat')),
      lon: Number(form.get('lon')),
      speedMph: 0,
      headingDeg: 0,
    });
  }

  return (
    <>
      <OptionGroup
        legend="Position"
        labels={{ route: 'Under way', fixed: 'At anchor', none: 'No fix' }}
        value={getGpsMode(gps)}
        onChange={handleModeChange}
      />
      <form action={handleMove}>
        <input
          required
          name="lat"
          type="number"
          step="any"
          min={-85}
          max={85}
          placeholder="Latitude"
          aria-label="Latitude"
        />
        <input
          required
          name="lon"
          type="number"
          step="any"
          min={-180}
          max={180}
          placeholder="Longitude"
          aria-label="Longitude"
        />
        <button type="submit">Move</button>
      </form>
    </>
  );
}
