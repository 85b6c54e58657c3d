import { z } from 'zod';

import { emptySchema, idSchema, type Endpoint } from '../endpoint';
import { timestampSchema } from '../time';
import { floatPlanDetailsSchema } from './details';
import type { FloatPlan } from './floatPlan';

const planIdInputSchema = z.object({ planId: idSchema });
export type PlanIdInput = z.output<typeof planIdInputSchema>;

/** The app generates `planId`, so that a repeated request creates no second plan. */
const planDetailsInputSchema = planIdInputSchema.extend({ details: floatPlanDetailsSchema });
export type PlanDetailsInput = z.output<typeof planDetailsInputSchema>;

const returnTimeInputSchema = planIdInputSchema.extend({ expectedReturnAt: timestampSchema });
export type ReturnTimeInput = z.output<typeof returnTimeInputSchema>;

const closeInputSchema = planIdInputSchema.extend({ state: z.enum(['returned', 'cancelled']) });
export type CloseInput = z.output<typeof closeInputSchema>;

export const saveFloatPlanEndpoint = {
  name: 'saveFloatPlan',
  inputSchema: planDetailsInputSchema,
  outputSchema: z.custom<FloatPlan>(),
} satisfies Endpoint;

/** Saves and activates in one request. */
export const activateFloatPlanEndpoint = {
  ...saveFloatPlanEndpoint,
  name: 'activateFloatPlan',
} satisfies Endpoint;

/** Takes the new time instead of a duration, so that a repeated request adds nothing. */
export const extendFloatPlanEndpoint = {
  name: 'extendFloatPlan',
  inputSchema: returnTimeInputSchema,
  outputSchema: emptySchema,
} satisfies Endpoint;

export const closeFloatPlanEndpoint = {
  name: 'closeFloatPlan',
  inputSchema: closeInputSchema,
  outputSchema: emptySchema,
} satisfies Endpoint;

export const deleteFloatPlanEndpoint = {
  name: 'deleteFloatPlan',
  inputSchema: planIdInputSchema,
  outputSchema: emptySchema,
} satisfies Endpoint;

/** A contact's phone reports that it has scheduled its reminders for `expectedReturnAt`. */
export const confirmFloatPlanReceiptEndpoint = {
  name: 'confirmFloatPlanReceipt',
  inputSchema: returnTimeInputSchema,
  outputSchema: emptySchema,
} satisfies Endpoint;
