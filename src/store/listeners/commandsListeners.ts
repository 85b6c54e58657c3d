import { without } from 'es-toolkit';

import { isRefusal } from '../../../domain/refusal';
import { callFunction } from '../../api/request';
import type { Unsubscribe } from '../../utils/subscription';
import {
  commandConfirmed,
  commandRefused,
  selectPendingCommands,
  type Command,
} from '../slices/commandsSlice';
import { showToast } from '../slices/toastSlice';
import { chooseNextCommand } from './commandOrder';
import type { ListenerContext } from './context';
import { trackReachability } from './trackReachability';
import { startUploadLoop } from './uploadLoop';

/** Sends pending commands one at a time. A refused command is dropped and shown to the user. */
export function startCommandsListeners({
  store,
  services,
  flushStorage,
}: ListenerContext): Unsubscribe {
  let attemptedIds: string[] = [];

  async function sendCommand(command: Command): Promise<void> {
    attemptedIds = [...without(attemptedIds, command.id), command.id];
    await flushStorage();
    try {
      await trackReachability(
        store,
        callFunction(services.firebase, command.endpointName, command.input),
      );
      store.dispatch(commandConfirmed(command));
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      store.dispatch(commandRefused(command));
      store.dispatch(showToast(`${command.refusalMessage} ${error.message}`, 'error'));
    }
  }

  return startUploadLoop(store, {
    selectNextItem: state => chooseNextCommand(selectPendingCommands(state), attemptedIds),
    // A new command does not wait for the retry delay of an earlier one.
    selectRetryKey: state => selectPendingCommands(state).at(-1)?.id ?? '',
    uploadItem: sendCommand,
  });
}
