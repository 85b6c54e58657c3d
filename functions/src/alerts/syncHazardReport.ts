import {
  createHazardAlert,
  HAZARD_LIFETIME_MS,
  type HazardReport,
  type SyncHazardReportInput,
} from '../../../domain/alerts/hazardReport';
import { RefusalError } from '../../../domain/refusal';
import { HOUR_MS } from '../../../domain/time';
import type { CallRequest, ServerContext } from '../core/context';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { requireUser } from '../core/users';

const REPORT_RATE_LIMIT: RateLimit = {
  name: 'hazardReports',
  maxAttempts: 5,
  windowMs: HOUR_MS,
  message: 'You can report 5 hazards an hour.',
};

/**
 * Idempotent. The `hazardReports` document outlives a withdrawal, so that a late retry of the
 * report cannot publish the hazard again.
 */
export async function syncHazardReport(
  { firestore }: ServerContext,
  { userId, input: { alertId, hazard }, now }: CallRequest<SyncHazardReportInput>,
): Promise<void> {
  if (hazard && now - hazard.reportedAt >= HAZARD_LIFETIME_MS) {
    throw new RefusalError('hazard-expired', 'It is more than 24 hours old.');
  }
  const reportReference = firestore.doc(`hazardReports/${alertId}`);
  const alertReference = firestore.doc(`safetyAlerts/${alertId}`);
  await requireUser(firestore, userId);
  if (!(await reportReference.get()).exists) {
    await consumeRateLimit(firestore, userId, REPORT_RATE_LIMIT, now);
  }

  await firestore.runTransaction(async transaction => {
    const storedReport = (await transaction.get(reportReference)).data() as
      HazardReport | undefined;
    if (storedReport && storedReport.reporterId !== userId) {
      throw new RefusalError('not-reporter', 'Only the boater who reported it can change it.');
    }
    if (!storedReport) {
      const report = { alertId, reporterId: userId, validUntil: now + HAZARD_LIFETIME_MS };
      transaction.set(reportReference, report satisfies HazardReport);
    }
    if (hazard === null) {
      transaction.delete(alertReference);
    } else if (!storedReport) {
      // A phone clock that runs ahead must not extend the lifetime.
      const reportedAt = Math.min(hazard.reportedAt, now);
      transaction.set(alertReference, createHazardAlert(alertId, { ...hazard, reportedAt }));
    }
  });
}
