import type { ReactElement } from 'react';

import { DAY_MS, SECOND_MS } from '../../../domain/time';
import { useServices } from '../../contexts/ServicesContext';
import { Z_INDEXES } from './zIndexes';

/** Android shows an older cached tile too, and refreshes it in the background. */
const TILE_REFRESH_AGE_S = (7 * DAY_MS) / SECOND_MS;
const MAX_TILE_ZOOM = 18;

export function SeamarkTiles(): ReactElement {
  const { config, map } = useServices();
  return (
    <map.UrlTile
      urlTemplate={config.seamarkTileUrl}
      maximumZ={MAX_TILE_ZOOM}
      tileCachePath={map.tileCachePath}
      tileCacheMaxAge={TILE_REFRESH_AGE_S}
      zIndex={Z_INDEXES.seamarkTiles}
    />
  );
}
