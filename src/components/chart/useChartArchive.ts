import { memoize } from 'es-toolkit';
import { useEffect, useState } from 'react';

import {
  openChartArchive,
  type ChartArchive,
  type ChartMetadata,
} from '../../../domain/charts/chartArchive';
import { useServices } from '../../contexts/ServicesContext';
import type { ChartStorage } from '../../services/chartStorage';
import { logWarning } from '../../utils/log';

/** Resolves to null when no archive is bundled. All maps share one archive and its tile cache. */
export const openBundledArchive = memoize((storage: ChartStorage): Promise<ChartArchive | null> =>
  openChartArchive((offset, length) => storage.readRange(offset, length)).catch(error => {
    logWarning('Failed to open the bundled chart archive', error);
    return null;
  }),
);

/** Returns null until the archive has opened, and when none is bundled. */
export function useChartMetadata(): ChartMetadata | null {
  const { chartStorage } = useServices();
  const [metadata, setMetadata] = useState<ChartMetadata | null>(null);
  useEffect(() => {
    void openBundledArchive(chartStorage).then(archive => archive && setMetadata(archive.metadata));
  }, [chartStorage]);
  return metadata;
}
