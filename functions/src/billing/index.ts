import { verifyPurchaseEndpoint } from '../../../domain/billing/subscription';
import { createCallable } from '../core/callable';
import type { ServerFeature } from '../core/context';
import type { BillingContext } from './dependencies';
import { recheckPurchases } from './recheckPurchases';
import { verifyPurchase } from './verifyPurchase';

export function createBillingFeature(context: BillingContext): ServerFeature {
  const secrets = context.billingSecrets;
  return {
    functions: createCallable(context, verifyPurchaseEndpoint, verifyPurchase, {
      secrets,
      memory: '512MiB',
    }),
    jobs: [
      {
        name: 'recheckPurchases',
        intervalMinutes: 10,
        secrets,
        run: now => recheckPurchases(context, now),
      },
    ],
  };
}
