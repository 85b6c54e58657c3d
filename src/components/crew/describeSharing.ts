import { isShareToggleOn } from '../../../domain/crew/sharing';
import { formatClockTime } from '../../../domain/format/time';
import type { LocalCrewMember } from '../../store/slices/crewCommands';

interface SharerState {
  hasPlus: boolean;
  hasLocationPermission: boolean;
}

/** Returns the status line of the sharing switch. */
export function describeSharing(
  member: LocalCrewMember,
  { hasPlus, hasLocationPermission }: SharerState,
  now: number,
): string {
  if (member.isSharingPending) {
    return member.shareLocation ? 'Pending · not confirmed yet' : 'Pending · may still see you';
  }
  if (!isShareToggleOn(member, now)) {
    return hasPlus ? 'Off' : 'Sharing needs Plus';
  }
  if (!hasPlus) {
    return 'Paused until you renew Plus';
  }
  if (!hasLocationPermission) {
    return 'Paused while location is off';
  }
  return member.shareUntil === null
    ? 'Until you turn it off'
    : `Until ${formatClockTime(member.shareUntil, now)}`;
}
