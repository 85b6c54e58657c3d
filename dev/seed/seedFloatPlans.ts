import type { FloatPlanDetails } from '../../domain/floatPlans/details';
import type { FloatPlan } from '../../domain/floatPlans/floatPlan';
import { activatePlan, closePlan, createDraftPlan } from '../../domain/floatPlans/transitions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import type { ServerContext } from '../../functions/src/core/context';
import { requireUser } from '../../functions/src/core/users';
import { getPlansCollection } from '../../functions/src/floatPlans/planStore';
import { FREE_BOATER, PLUS_BOATER } from './accounts';

const TRIP_DURATION_MS = 6 * HOUR_MS;

const AYALA_COVE_DETAILS: Omit<FloatPlanDetails, 'expectedReturnAt'> = {
  departLabel: 'Sausalito Yacht Harbor',
  departLat: 37.859,
  departLon: -122.48,
  destLabel: 'Ayala Cove',
  destLat: 37.868,
  destLon: -122.436,
  timeZone: 'America/Los_Angeles',
  passengers: [
    { name: 'Lee Park', phone: '(415) 555-0177' },
    { name: 'Nora Carter', phone: '(415) 555-0163' },
  ],
  notifyUserIds: [FREE_BOATER.id, 'maya'],
  skipperPhone: '(415) 555-0142',
  boatType: 'sailboat',
  boatLengthFt: 27,
  boatColor: 'white hull',
  boatRegistration: 'CF 4821 KM',
  notes: 'Lunch on a mooring, then home around Alcatraz. VHF on 16, flares and 4 life jackets.',
};
const CLIPPER_COVE = { destLabel: 'Clipper Cove', destLat: 37.815, destLon: -122.367 };

function createActivePlan(id: string, owner: User, details: FloatPlanDetails): FloatPlan {
  const activatedAt = details.expectedReturnAt - TRIP_DURATION_MS;
  return activatePlan(createDraftPlan(id, owner, details, activatedAt), activatedAt);
}

/** Gives the Plus account a past plan, and an active one that the free account watches. */
export async function seedFloatPlans({ firestore }: ServerContext, now: number): Promise<void> {
  const owner = await requireUser(firestore, PLUS_BOATER.id);
  const returnAt = Math.ceil(now / HOUR_MS) * HOUR_MS + 2 * HOUR_MS;
  const pastReturnAt = returnAt - 7 * DAY_MS;
  const activePlan = createActivePlan('ayala-cove', owner, {
    ...AYALA_COVE_DETAILS,
    expectedReturnAt: returnAt,
  });
  const pastPlan = createActivePlan('clipper-cove', owner, {
    ...AYALA_COVE_DETAILS,
    ...CLIPPER_COVE,
    expectedReturnAt: pastReturnAt,
  });
  const plans: FloatPlan[] = [
    { ...activePlan, receiptUserIds: ['maya'] },
    { ...closePlan(pastPlan, 'returned', pastReturnAt - 22 * MINUTE_MS), watcherIds: [] },
  ];
  await Promise.all(plans.map(plan => getPlansCollection(firestore).doc(plan.id).set(plan)));
}
