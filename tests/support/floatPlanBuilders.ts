import type { FloatPlanDetails } from '../../domain/floatPlans/details';
import type { FloatPlan } from '../../domain/floatPlans/floatPlan';
import { activatePlan, createDraftPlan } from '../../domain/floatPlans/transitions';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { buildUser, NOW } from './builders';

/** 3:00 PM PDT. */
export const RETURN_AT = NOW + 4 * HOUR_MS;
export const WARNING_AT = RETURN_AT - 15 * MINUTE_MS;
export const OVERDUE_AT = RETURN_AT + 15 * MINUTE_MS;

export function buildPlanDetails(overrides: Partial<FloatPlanDetails> = {}): FloatPlanDetails {
  return {
    departLabel: 'Sausalito Yacht Harbor',
    departLat: 37.859,
    departLon: -122.48,
    destLabel: 'Ayala Cove',
    destLat: 37.868,
    destLon: -122.436,
    expectedReturnAt: RETURN_AT,
    timeZone: 'America/Los_Angeles',
    passengers: [
      { name: 'Lee Park', phone: '(415) 555-0177' },
      { name: 'Ada Park', phone: null },
    ],
    notifyUserIds: ['contact'],
    skipperPhone: '(415) 555-0142',
    boatType: 'sailboat',
    boatLengthFt: 27,
    boatColor: 'white hull',
    boatRegistration: 'CF 4821 KM',
    notes: null,
    ...overrides,
  };
}

export function buildDraftPlan(overrides: Partial<FloatPlan> = {}): FloatPlan {
  return { ...createDraftPlan('plan', buildUser(), buildPlanDetails(), NOW), ...overrides };
}

export function buildActivePlan(overrides: Partial<FloatPlan> = {}): FloatPlan {
  return { ...activatePlan(buildDraftPlan({ ...overrides, state: 'draft' }), NOW), ...overrides };
}
