import { SingleBar } from 'cli-progress';

import { CHART_CACHE_DIRECTORY, CHART_DIRECTORY, ENC_DIRECTORY } from './chartPaths';
import { describeError } from './describeError';
import { parseStates } from './parseStates';
import { updateCharts } from './updateCharts';

const DEFAULT_ENC_BASE_URL = 'https://charts.noaa.gov/ENCs';

/** The interval between progress lines when the output is not a terminal. */
const LOG_INTERVAL_MS = 10_000;

async function awaitTasksWithProgress<Result>(
  label: string,
  tasks: Promise<Result>[],
): Promise<Result[]> {
  const bar = new SingleBar({
    format: `${label.padEnd(14)} [{bar}] {value}/{total} {duration_formatted}`,
    stream: process.stdout,
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
  });
  bar.start(tasks.length, 0);
  try {
    return await Promise.all(tasks.map(task => task.finally(() => bar.increment())));
  } finally {
    bar.stop();
  }
}

async function main(): Promise<void> {
  await updateCharts(parseStates(process.argv.slice(2)), {
    encDirectory: ENC_DIRECTORY,
    baseUrl: process.env.ENC_BASE_URL ?? DEFAULT_ENC_BASE_URL,
    cacheDirectory: CHART_CACHE_DIRECTORY,
    outputDirectory: CHART_DIRECTORY,
    log: console.log,
    awaitTasks: awaitTasksWithProgress,
  });
}

main().catch(error => {
  console.error(describeError(error));
  process.exitCode = 1;
});
