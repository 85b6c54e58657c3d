import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { runMain } from '../../scripts/runMain';
import { EMULATOR_SUITE_PORTS, runWithEmulatorSuite } from './emulatorSuite';
import { assertPrerequisites } from './prerequisites';

/** Runs the shell command in the arguments against fresh emulators, and exits with its code. */
async function main(): Promise<void> {
  process.exitCode = 1;
  await assertPrerequisites(EMULATOR_SUITE_PORTS);
  await runWithEmulatorSuite(async signal => {
    const command = process.argv.slice(2).join(' ');
    const [exitCode] = await once(
      spawn(command, { shell: true, stdio: 'inherit', signal }),
      'exit',
    );
    process.exitCode = exitCode ?? 1;
  });
}

runMain(main);
