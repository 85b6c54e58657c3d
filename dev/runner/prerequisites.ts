import { detect } from 'detect-port';
import which from 'which';

const REQUIRED_COMMANDS = {
  java: 'Java is not on PATH. The Firestore emulator needs a JDK.',
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools',
};

/** Throws an error that names every missing command and every busy port of `portsByName`. */
export async function assertPrerequisites(portsByName: Record<string, number>): Promise<void> {
  const problems = Object.entries(REQUIRED_COMMANDS)
    .filter(([command]) => which.sync(command, { nothrow: true }) === null)
    .map(([, message]) => message);

  for (const [name, port] of Object.entries(portsByName)) {
    if ((await detect({ port, hostname: '127.0.0.1' })) !== port) {
      problems.push(`Port ${port} (${name}) is in use. Stop the process that listens on it.`);
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
