import { createSelector } from '@reduxjs/toolkit';

import { isShareToggleOn } from '../../../domain/crew/sharing';
import { hasPlus, type Visibility } from '../../../domain/user/user';
import { selectBoatsClockTime } from './boatsSlice';
import { selectIsVisibilityRestrictionPending } from './commandsSlice';
import { selectActiveMembers } from './crewSlice';
import { selectPendingVisibility, selectUser } from './sessionSlice';

/** Who can see the user once every pending command is confirmed. */
export interface SharingSummary {
  visibility: Visibility;
  /** Members who can see the user. It is 0 after a lapse, whatever the toggles say. */
  viewerCount: number;
  isPending: boolean;
}

export const selectSharingSummary = createSelector(
  selectUser,
  selectPendingVisibility,
  selectActiveMembers,
  selectIsVisibilityRestrictionPending,
  selectBoatsClockTime,
  (user, pendingVisibility, members, isRestrictionPending, now): SharingSummary => {
    const visibility = pendingVisibility ?? user?.visibility ?? 'hidden';
    const toggleOnCount = members.filter(member => isShareToggleOn(member, now)).length;
    return {
      visibility,
      viewerCount: user !== null && hasPlus(user, now) ? toggleOnCount : 0,
      isPending:
        isRestrictionPending ||
        pendingVisibility !== null ||
        members.some(member => member.isSharingPending),
    };
  },
);
