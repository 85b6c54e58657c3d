import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import firebaseConfig from '../../firebase.dev.json';
import { bundleFunctions } from '../../scripts/functions/bundleFunctions';
import { GENERATED_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/paths';
import { DEV_PROJECT_ID, EMULATOR_ENVIRONMENT, EMULATOR_PORTS } from '../emulators';

const LOG_PATH = path.join(GENERATED_DIRECTORY, 'emulators.log');
const READY_MESSAGE = 'All emulators ready';

export const EMULATOR_SUITE_PORTS = {
  'Auth emulator': EMULATOR_PORTS.auth,
  'Firestore emulator': EMULATOR_PORTS.firestore,
  'Firestore emulator WebSocket': firebaseConfig.emulators.firestore.websocketPort,
  'Functions emulator': EMULATOR_PORTS.functions,
  'emulator hub': firebaseConfig.emulators.hub.port,
};

// `--inspect-functions` would save the cold starts, but it can run a request in the wrong function.
// prettier-ignore
const CLI_ARGUMENTS = [
  'emulators:start',
  '--config', 'firebase.dev.json',
  '--project', DEV_PROJECT_ID,
  '--only', 'auth,firestore,functions',
];

/**
 * Starts the emulators, runs `task`, and stops them. The signal passed to `task` aborts on Ctrl-C,
 * on termination, and when the emulators exit.
 */
export async function runWithEmulatorSuite(
  task: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  await bundleFunctions('dev/functions/index.ts', 'dev/functions/lib');
  console.log('Starting the Firebase emulators...');

  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }

  const child = spawn('firebase', CLI_ARGUMENTS, {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: EMULATOR_ENVIRONMENT.METADATA_SERVER_DETECTION,
    },
    // In its own process group it receives one SIGINT, from here. A second would orphan Java.
    detached: true,
  });
  const exit = once(child, 'exit').finally(() => controller.abort());
  const logFile = createWriteStream(LOG_PATH);
  child.stdout.pipe(logFile, { end: false });
  child.stderr.pipe(logFile, { end: false });

  try {
    await new Promise<void>(resolve => {
      controller.signal.addEventListener('abort', () => resolve());
      createInterface(child.stdout).on('line', line => line.includes(READY_MESSAGE) && resolve());
    });
    if (!controller.signal.aborted) {
      await task(controller.signal);
    }
    if (child.exitCode !== null) {
      throw new Error(`The emulators exited with code ${child.exitCode}. See ${LOG_PATH}.`);
    }
  } finally {
    child.kill('SIGINT');
    await exit;
  }
}
