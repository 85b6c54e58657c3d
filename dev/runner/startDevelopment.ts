import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { aborted } from 'node:util';

import { createServer } from 'vite';

import { ROOT_DIRECTORY } from '../../scripts/paths';
import { runMain } from '../../scripts/runMain';
import { SAMPLE_FEED_PORT, startSampleFeedServer } from '../feeds';
import { createDevDependencies } from '../functions/devDependencies';
import { getTestEmail, TEST_PASSWORD } from '../seed/accounts';
import { TEST_LOGIN_IDS } from '../seed/seedAccounts';
import { seedDatabase } from '../seed/seedDatabase';
import { startBoatSimulator } from './boatSimulator';
import { EMULATOR_SUITE_PORTS, runWithEmulatorSuite } from './emulatorSuite';
import { startJobScheduler } from './jobScheduler';
import { assertPrerequisites } from './prerequisites';

const PREVIEW_PORT = 5173;

const READY_TEXT = `
Sternlight is running at http://127.0.0.1:${PREVIEW_PORT}

Test logins, with the password "${TEST_PASSWORD}":
${TEST_LOGIN_IDS.map(userId => `  ${getTestEmail(userId)}`).join('\n')}

Press Ctrl-C to stop.`;

function buildChart(): void {
  const { status } = spawnSync('npm', ['run', '--silent', 'charts:build'], { stdio: 'inherit' });
  if (status !== 0) {
    console.warn('No chart was built. Without one, the map shows a plain shoreline.');
  }
}

async function serveUntilAborted(signal: AbortSignal): Promise<void> {
  const dependencies = createDevDependencies();
  const feedServer = await startSampleFeedServer();
  await seedDatabase(dependencies, Date.now());
  const stopSimulator = await startBoatSimulator(dependencies.firestore);
  const stopScheduler = await startJobScheduler(dependencies);
  const previewServer = await createServer({
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts'),
  });
  await previewServer.listen(PREVIEW_PORT);
  console.log(READY_TEXT);

  await aborted(signal, previewServer);

  console.log('\nStopping...');
  stopSimulator();
  stopScheduler();
  await Promise.all([previewServer.close(), feedServer.close()]);
}

async function main(): Promise<void> {
  await assertPrerequisites({
    ...EMULATOR_SUITE_PORTS,
    preview: PREVIEW_PORT,
    'sample weather feeds': SAMPLE_FEED_PORT,
  });
  buildChart();
  await runWithEmulatorSuite(serveUntilAborted);
}

runMain(main);
