import { MINUTE_MS } from '../../domain/time';
import type { ScheduledJob } from '../../functions/src/core/context';
import { createFeatures, type ServerDependencies } from '../../functions/src/createFunctions';
import {
  combineSubscriptions,
  startInterval,
  type Unsubscribe,
} from '../../src/utils/subscription';

async function runJob({ name, run }: ScheduledJob): Promise<void> {
  try {
    await run(Date.now());
  } catch (error) {
    console.error(`Scheduled job ${name} failed:`, error);
  }
}

/** The emulator never fires `onSchedule`, so this runs each job now and then on its interval. */
export async function startJobScheduler(dependencies: ServerDependencies): Promise<Unsubscribe> {
  const jobs = createFeatures(dependencies).flatMap(feature => feature.jobs);
  await Promise.all(jobs.map(runJob));
  return combineSubscriptions(
    jobs.map(job => startInterval(() => runJob(job), job.intervalMinutes * MINUTE_MS)),
  );
}
