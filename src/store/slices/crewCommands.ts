import type { z } from 'zod';

import type { CrewMember } from '../../../domain/crew/crew';
import {
  removeCrewMemberEndpoint,
  setLocationSharingEndpoint,
  setTrustedContactEndpoint,
  stopAllSharingEndpoint,
} from '../../../domain/crew/endpoints';
import { createShareToggle, SHARE_TOGGLE_OFF } from '../../../domain/crew/sharing';
import type { Endpoint } from '../../../domain/endpoint';
import type { Command } from './commandsSlice';

function isCommandOf<Schema extends z.ZodType>(
  command: Command,
  endpoint: Endpoint<Schema>,
): command is Command<z.input<Schema>> {
  return command.endpointName === endpoint.name;
}

/** Returns the fields of `member` that the server changes when it applies `command`. */
export function getMemberChanges(member: CrewMember, command: Command): Partial<CrewMember> {
  const { userId } = member;
  if (isCommandOf(command, setLocationSharingEndpoint) && command.input.memberId === userId) {
    return createShareToggle(command.input);
  }
  if (isCommandOf(command, setTrustedContactEndpoint) && command.input.memberId === userId) {
    return { trustedContact: command.input.trustedContact };
  }
  if (isCommandOf(command, removeCrewMemberEndpoint) && command.input.memberId === userId) {
    return { status: 'removed' };
  }
  if (isCommandOf(command, stopAllSharingEndpoint) && member.shareLocation) {
    return SHARE_TOGGLE_OFF;
  }
  return {};
}

/** A member row as the user has set it, including changes that the server has not confirmed. */
export interface LocalCrewMember extends CrewMember {
  isSharingPending: boolean;
  isTrustPending: boolean;
}

export function applyPendingCommands(member: CrewMember, commands: Command[]): LocalCrewMember {
  const changes: Partial<CrewMember> = {};
  for (const command of commands) {
    Object.assign(changes, getMemberChanges({ ...member, ...changes }, command));
  }
  return {
    ...member,
    ...changes,
    isSharingPending: 'shareLocation' in changes,
    isTrustPending: 'trustedContact' in changes,
  };
}
