import { HAZARD_ID_PREFIX, type Hazard } from '../../domain/alerts/hazardReport';
import { MINUTE_MS } from '../../domain/time';
import { syncHazardReport } from '../../functions/src/alerts/syncHazardReport';
import type { ServerContext } from '../../functions/src/core/context';

/** Reports two hazards in the Bay. Weather comes from the sample feeds, through the import jobs. */
export async function seedAlerts(context: ServerContext, now: number): Promise<void> {
  const hazardsByReporterId: Record<string, Hazard> = {
    priya: {
      type: 'debris',
      note: 'Large log, mostly under water.',
      coordinates: { lat: 37.8465, lon: -122.4295 },
      reportedAt: now - 25 * MINUTE_MS,
    },
    luis: {
      type: 'wildlife',
      note: 'Two humpbacks feeding just inside the bridge. Go slow.',
      coordinates: { lat: 37.8305, lon: -122.4655 },
      reportedAt: now - 70 * MINUTE_MS,
    },
  };
  for (const [userId, hazard] of Object.entries(hazardsByReporterId)) {
    const alertId = `${HAZARD_ID_PREFIX}sample-${hazard.type}`;
    await syncHazardReport(context, { userId, input: { alertId, hazard }, now });
  }
}
