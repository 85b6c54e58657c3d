import { z } from 'zod';

import { namedPointSchema, type NamedPoint } from '../places/place';
import { HOUR_MS, MINUTE_MS } from '../time';
import { floatPlanDetailsSchema, type FloatPlanDetails, type RescueDetails } from './details';
import { getDeparture, getDestination, isClosed, type FloatPlan } from './floatPlan';

const DEFAULT_DURATION_MS = 4 * HOUR_MS;
const DEFAULT_TIME_STEP_MS = 15 * MINUTE_MS;

function createRequiredPointSchema(message: string): z.ZodType<NamedPoint, NamedPoint | null> {
  return namedPointSchema.nullable().pipe(z.custom<NamedPoint>(point => point !== null, message));
}

export const floatPlanFormSchema = floatPlanDetailsSchema
  .omit({
    departLabel: true,
    departLat: true,
    departLon: true,
    destLabel: true,
    destLat: true,
    destLon: true,
  })
  .extend({
    departure: createRequiredPointSchema('Choose where you leave from.'),
    destination: createRequiredPointSchema('Choose where you’re going.'),
  })
  .transform(({ departure, destination, ...otherDetails }): FloatPlanDetails => ({
    ...otherDetails,
    departLabel: departure.name,
    departLat: departure.lat,
    departLon: departure.lon,
    destLabel: destination.name,
    destLat: destination.lat,
    destLon: destination.lon,
  }));
export type FloatPlanFormValues = z.input<typeof floatPlanFormSchema>;

interface FormSources {
  /** The plan to edit, a closed plan to reuse, or null. */
  plan: FloatPlan | null;
  rememberedDetails: RescueDetails | null;
  trustedContactIds: string[];
  timeZone: string;
}

export function createFormValues(
  { plan, rememberedDetails, trustedContactIds, timeZone }: FormSources,
  now: number,
): FloatPlanFormValues {
  const rescueDetails = plan ?? rememberedDetails;
  const defaultReturnAt =
    Math.ceil((now + DEFAULT_DURATION_MS) / DEFAULT_TIME_STEP_MS) * DEFAULT_TIME_STEP_MS;
  return {
    departure: plan && getDeparture(plan),
    destination: plan && getDestination(plan),
    expectedReturnAt: plan === null || isClosed(plan) ? defaultReturnAt : plan.expectedReturnAt,
    timeZone,
    notifyUserIds: plan?.notifyUserIds ?? trustedContactIds,
    passengers: plan?.passengers.map(({ name, phone }) => ({ name, phone: phone ?? '' })) ?? [],
    skipperPhone: rescueDetails?.skipperPhone ?? '',
    boatType: rescueDetails?.boatType ?? '',
    boatLengthFt: String(rescueDetails?.boatLengthFt ?? ''),
    boatColor: rescueDetails?.boatColor ?? '',
    boatRegistration: rescueDetails?.boatRegistration ?? '',
    notes: rescueDetails?.notes ?? '',
  };
}
