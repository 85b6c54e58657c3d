import { minBy } from 'es-toolkit';

import { setLocationSharingEndpoint, stopAllSharingEndpoint } from '../../../domain/crew/endpoints';
import { setVisibilityEndpoint } from '../../../domain/user/user';
import type { Command } from '../slices/commandsSlice';

/** `stopAllSharing` overwrites what these endpoints set. */
const SHARING_ENDPOINT_NAMES = [setLocationSharingEndpoint.name, setVisibilityEndpoint.name];

/** Any other two commands set different fields, or the later one closes the plan or membership. */
function mustKeepOrder(earlier: Command, later: Command): boolean {
  return (
    earlier.endpointName === stopAllSharingEndpoint.name &&
    SHARING_ENDPOINT_NAMES.includes(later.endpointName)
  );
}

/**
 * Chooses round-robin among the commands that depend on no earlier one, so that a command that
 * keeps failing does not block the rest. `attemptedIds` lists the least recently attempted first.
 */
export function chooseNextCommand(commands: Command[], attemptedIds: string[]): Command | null {
  const independentCommands = commands.filter(
    (command, index) => !commands.slice(0, index).some(earlier => mustKeepOrder(earlier, command)),
  );
  // A command without an attempt has index -1, so it comes first.
  return minBy(independentCommands, ({ id }) => attemptedIds.indexOf(id)) ?? null;
}
