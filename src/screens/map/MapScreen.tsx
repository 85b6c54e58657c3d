import type { ReactElement } from 'react';

import { MarineMap, OwnBoatMarker } from '../../components/map';

export function MapScreen(): ReactElement {
  return (
    <MarineMap initialPoints={[]}>
      <OwnBoatMarker />
    </MarineMap>
  );
}
