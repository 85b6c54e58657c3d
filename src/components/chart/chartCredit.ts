import { format } from 'date-fns';

import type { ChartMetadata } from '../../../domain/charts/chartArchive';

export const SEAMARK_CREDIT = '© OpenSeaMap';

export function formatChartCredit(metadata: ChartMetadata | null): string {
  if (metadata === null) {
    return 'This version of the app has no chart data. Not for navigation.';
  }
  const issueMonth = format(metadata.issuedAt, 'MMMM yyyy');
  return `Depths in feet. ${metadata.origin}, ${issueMonth}. Not for navigation.`;
}
