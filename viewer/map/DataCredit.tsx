import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { ChartMetadata } from '../../domain/charts/chartArchive';
import type { ChartScene } from '../../domain/charts/chartScene';
import { AppText } from '../../src/components/common/AppText';

interface DataCreditProps {
  metadata: ChartMetadata | null;
  coverage: ChartScene['coverage'];
}

export function DataCredit({ metadata, coverage }: DataCreditProps): ReactElement {
  const credits = compact([
    metadata !== null && coverage !== 'none' && `Chart: ${metadata.origin}`,
    coverage !== 'full' && 'Approximate coastline: Natural Earth',
    'Not for navigation',
  ]);
  return (
    <div className="map-credit">
      {credits.map(credit => (
        <AppText key={credit} variant="caption" color="textSecondary">
          {credit}
        </AppText>
      ))}
    </div>
  );
}
