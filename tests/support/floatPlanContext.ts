import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import type { FloatPlan } from '../../domain/floatPlans/floatPlan';
import { PLUS_PLAN } from './builders';
import { setUpServerContext, storeUser } from './serverContext';

/** Before each test, stores the Plus user `owner` with the crew members `contact` and `crew`. */
export function setUpFloatPlanContext() {
  const context = setUpServerContext();
  const plans = context.firestore.collection('floatPlans');

  beforeEach(async () => {
    const [owner, ...members] = await Promise.all([
      storeUser(context, PLUS_PLAN),
      storeUser(context, { id: 'contact', displayName: 'Dana Wu' }),
      storeUser(context, { id: 'crew', displayName: 'Maya Reyes' }),
    ]);
    await Promise.all(
      members.map(user => storeCrewPair(context.firestore, { user: owner }, { user })),
    );
  });

  return {
    context,
    storePlan: (plan: FloatPlan) => plans.doc(plan.id).set(plan),
    readPlan: async (planId = 'plan') => (await plans.doc(planId).get()).data() as FloatPlan,
    listPushTitles: (userId: string) =>
      context.pushSender.sentMessages
        .filter(({ deviceToken }) => deviceToken === `${userId}.phone`)
        .map(({ payload }) => payload.title),
  };
}
