import type { ServerContext } from '../../functions/src/core/context';
import { seedAccounts } from './seedAccounts';
import { seedAlerts } from './seedAlerts';
import { seedFloatPlans } from './seedFloatPlans';
import { seedTrips } from './seedTrips';

export async function seedDatabase(context: ServerContext, now: number): Promise<void> {
  await seedAccounts(context, now);
  await Promise.all([
    seedAlerts(context, now),
    seedFloatPlans(context, now),
    seedTrips(context, now),
  ]);
}
