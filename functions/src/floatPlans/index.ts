import {
  activateFloatPlanEndpoint,
  closeFloatPlanEndpoint,
  confirmFloatPlanReceiptEndpoint,
  deleteFloatPlanEndpoint,
  extendFloatPlanEndpoint,
  saveFloatPlanEndpoint,
} from '../../../domain/floatPlans/endpoints';
import { createCallable } from '../core/callable';
import type { ServerContext, ServerFeature } from '../core/context';
import { closeFloatPlan } from './closeFloatPlan';
import { confirmFloatPlanReceipt } from './confirmReceipt';
import { deleteFloatPlan } from './deleteFloatPlan';
import { extendFloatPlan } from './extendFloatPlan';
import { markOverdueFloatPlans } from './markOverdueFloatPlans';
import { activateFloatPlan, saveFloatPlan } from './saveFloatPlan';

export function createFloatPlansFeature(context: ServerContext): ServerFeature {
  return {
    functions: {
      ...createCallable(context, saveFloatPlanEndpoint, saveFloatPlan),
      ...createCallable(context, activateFloatPlanEndpoint, activateFloatPlan),
      ...createCallable(context, extendFloatPlanEndpoint, extendFloatPlan),
      ...createCallable(context, closeFloatPlanEndpoint, closeFloatPlan),
      ...createCallable(context, deleteFloatPlanEndpoint, deleteFloatPlan),
      ...createCallable(context, confirmFloatPlanReceiptEndpoint, confirmFloatPlanReceipt),
    },
    jobs: [
      {
        name: 'markOverdueFloatPlans',
        intervalMinutes: 1,
        run: now => markOverdueFloatPlans(context, now),
      },
    ],
  };
}
