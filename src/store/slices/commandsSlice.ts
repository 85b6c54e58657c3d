import {
  createSelector,
  createSlice,
  nanoid,
  type Action,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { z } from 'zod';

import type { Endpoint } from '../../../domain/endpoint';
import type { RootState } from '../rootReducer';

interface CommandOptions {
  /** A command replaces a pending one with the same endpoint and `key`. */
  key: string;
  /** Precedes the server's reason when the command is refused. */
  refusalMessage: string;
  /** Position and trip uploads wait while such a command is pending. */
  restrictsVisibility?: boolean;
}

/** A call of an idempotent endpoint that is stored until the server confirms or refuses it. */
export interface Command<Input = unknown> extends CommandOptions {
  id: string;
  endpointName: string;
  input: Input;
}

interface CommandsState {
  pending: Command[];
}

const initialState: CommandsState = { pending: [] };

export const PERSISTED_COMMANDS_KEYS: (keyof CommandsState)[] = ['pending'];

function removeCommand(state: CommandsState, { payload }: PayloadAction<Command>): void {
  state.pending = state.pending.filter(({ id }) => id !== payload.id);
}

export const commandsSlice = createSlice({
  name: 'commands',
  initialState,
  reducers: {
    commandEnqueued(state, { payload: command }: PayloadAction<Command>) {
      state.pending = state.pending.filter(
        ({ endpointName, key }) => endpointName !== command.endpointName || key !== command.key,
      );
      state.pending.push(command);
    },
    commandConfirmed: removeCommand,
    commandRefused: removeCommand,
  },
});

export const { commandConfirmed, commandRefused } = commandsSlice.actions;

export function enqueueCommand<Schema extends z.ZodType>(
  endpoint: Endpoint<Schema>,
  input: z.input<Schema>,
  options: CommandOptions,
): PayloadAction<Command> {
  return commandsSlice.actions.commandEnqueued({
    ...options,
    id: nanoid(),
    endpointName: endpoint.name,
    input,
  });
}

/** Lets a slice apply a confirmed command before its listener delivers the changed document. */
export function matchConfirmedCommand<Schema extends z.ZodType>(
  endpoint: Endpoint<Schema>,
): (action: Action) => action is PayloadAction<Command<z.input<Schema>>> {
  return (action): action is PayloadAction<Command<z.input<Schema>>> =>
    commandConfirmed.match(action) && action.payload.endpointName === endpoint.name;
}

export function selectPendingCommands(state: RootState): Command[] {
  return state.commands.pending;
}

/** Returns a memoized selector of the pending inputs of `endpoint`, oldest first. */
export function createPendingInputsSelector<Schema extends z.ZodType>(
  endpoint: Endpoint<Schema>,
): (state: RootState) => z.input<Schema>[] {
  return createSelector(selectPendingCommands, commands =>
    commands
      .filter(({ endpointName }) => endpointName === endpoint.name)
      .map(({ input }) => input as z.input<Schema>),
  );
}

export function selectIsVisibilityRestrictionPending(state: RootState): boolean {
  return state.commands.pending.some(command => command.restrictsVisibility);
}
