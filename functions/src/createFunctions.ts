import { onSchedule } from 'firebase-functions/scheduler';

import { createAccountFeature } from './account';
import type { AccountDependencies } from './account/dependencies';
import { createAlertsFeature } from './alerts';
import type { AlertsDependencies } from './alerts/dependencies';
import { createBillingFeature } from './billing';
import type { BillingDependencies } from './billing/dependencies';
import type { ServerContext, ServerFeature } from './core/context';
import { createCrewFeature } from './crew';
import { createFloatPlansFeature } from './floatPlans';
import { createPlacesFeature } from './places';
import type { PlacesDependencies } from './places/dependencies';
import { createPositionsFeature } from './positions';
import { createPushFeature } from './push';
import { createShareLinksFeature } from './shareLinks';
import type { ShareLinksDependencies } from './shareLinks/dependencies';
import { createSosFeature } from './sos';
import { createTripsFeature } from './trips';

export type ServerDependencies = ServerContext &
  AccountDependencies &
  AlertsDependencies &
  BillingDependencies &
  PlacesDependencies &
  ShareLinksDependencies;

const JOB_TIMEOUT_SECONDS = 540;

export function createFeatures(dependencies: ServerDependencies): ServerFeature[] {
  return [
    createAccountFeature(dependencies),
    createAlertsFeature(dependencies),
    createBillingFeature(dependencies),
    createCrewFeature(dependencies),
    createFloatPlansFeature(dependencies),
    createPlacesFeature(dependencies),
    createPositionsFeature(dependencies),
    createPushFeature(dependencies),
    createShareLinksFeature(dependencies),
    createSosFeature(dependencies),
    createTripsFeature(dependencies),
  ];
}

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: ServerDependencies): Record<string, unknown> {
  const functions: Record<string, unknown> = {};
  for (const feature of createFeatures(dependencies)) {
    Object.assign(functions, feature.functions);
    for (const { name, intervalMinutes, secrets = [], run } of feature.jobs) {
      const schedule = `every ${intervalMinutes} minutes`;
      functions[name] = onSchedule(
        { schedule, secrets, timeoutSeconds: JOB_TIMEOUT_SECONDS, memory: '512MiB' },
        async () => {
          await run(Date.now());
        },
      );
    }
  }
  return functions;
}
