import { createSelector } from '@reduxjs/toolkit';

import { isShareToggleOn } from '../../../domain/crew/sharing';
import { hasPlus, type Visibility } from '../../../domain/user/user';
import type { RootState } from '../rootReducer';
import { selectBoatsClockTime } from './boatsSlice';
import { selectIsVisibilityRestrictionPending } from './commandsSlice';
import { selectActiveMembers } from './crewSlice';
import { selectOwnOpenPlan } from './floatPlansSlice';
import { selectPendingVisibility, selectUser } from './sessionSlice';
import { selectActiveLinkCount } from './shareLinksSlice';
import { selectIsSosActive, selectIsSosActiveElsewhere } from './sosSlice';

/** Who can see the user once every pending command is confirmed. */
export interface SharingSummary {
  visibility: Visibility;
  /** Members who can see the user. It is 0 after a lapse, whatever the toggles say. */
  viewerCount: number;
  /** Active trip links. They stay valid after a lapse. */
  linkCount: number;
  /** An SOS carries the position whatever the other settings are. */
  isSosActive: boolean;
  /** The contacts of an overdue float plan get the last position. */
  isPlanOverdue: boolean;
  isPending: boolean;
}

export const selectSharingSummary = createSelector(
  selectUser,
  selectPendingVisibility,
  selectActiveMembers,
  selectIsVisibilityRestrictionPending,
  (state: RootState) => selectActiveLinkCount(state, selectBoatsClockTime(state)),
  (state: RootState) => selectIsSosActive(state) || selectIsSosActiveElsewhere(state),
  (state: RootState) => selectOwnOpenPlan(state)?.state === 'overdue',
  selectBoatsClockTime,
  (
    user,
    pendingVisibility,
    members,
    isRestrictionPending,
    linkCount,
    isSosActive,
    isPlanOverdue,
    now,
  ): SharingSummary => {
    const visibility = pendingVisibility ?? user?.visibility ?? 'hidden';
    const toggleOnCount = members.filter(member => isShareToggleOn(member, now)).length;
    return {
      visibility,
      viewerCount: user !== null && hasPlus(user, now) ? toggleOnCount : 0,
      linkCount,
      isSosActive,
      isPlanOverdue,
      isPending:
        isRestrictionPending ||
        pendingVisibility !== null ||
        members.some(member => member.isSharingPending),
    };
  },
);
