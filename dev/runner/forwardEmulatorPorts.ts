// Lets a debug build on an Android device reach the Firebase emulators at its own loopback address.
import { execFileSync } from 'node:child_process';

import { EMULATOR_PORTS } from '../emulators';

for (const port of Object.values(EMULATOR_PORTS)) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], { stdio: 'inherit' });
}
