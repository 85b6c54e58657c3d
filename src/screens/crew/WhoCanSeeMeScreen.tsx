import type { ReactElement } from 'react';

import { Button, Screen, SectionLabel } from '../../components/common';
import { CrewSharingList } from '../../components/crew/CrewSharingList';
import { SharingSummaryNotice } from '../../components/crew/SharingSummaryNotice';
import { VisibilityOptions } from '../../components/settings/VisibilityOptions';
import { LinkSharingList } from '../../components/shareLinks/LinkSharingList';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlanInProgress } from '../../store/slices/floatPlansSlice';
import { selectSharingSummary } from '../../store/slices/sharingSummary';
import { stopAllSharing } from '../../store/thunks/crewThunks';
import { changeVisibility } from '../../store/thunks/sessionThunks';

const STOP_MESSAGE =
  'You’ll be hidden from nearby boaters and your crew, and your trip links will end. An SOS still includes your position.';
const OPEN_PLAN_MESSAGE =
  'Your float plan stays active. Its contacts get your last position if you’re overdue.';

export function WhoCanSeeMeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const visibility = useAppSelector(state => selectSharingSummary(state).visibility);
  const hasOpenPlan = useAppSelector(selectPlanInProgress) !== null;

  async function confirmStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop all sharing?',
      message: hasOpenPlan ? `${STOP_MESSAGE}\n\n${OPEN_PLAN_MESSAGE}` : STOP_MESSAGE,
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(stopAllSharing());
    }
  }

  return (
    <Screen
      title="Who can see me"
      isScrollable={false}
      footer={
        // Never disabled: another device may have started sharing since this phone last synced.
        <Button
          label="Stop all sharing"
          icon="visibility-off"
          variant="dangerOutline"
          onPress={confirmStop}
        />
      }
    >
      <CrewSharingList
        header={
          <>
            <SharingSummaryNotice />
            <SectionLabel>Nearby boaters</SectionLabel>
            <VisibilityOptions
              value={visibility}
              onChange={value => dispatch(changeVisibility(value))}
            />
            <SectionLabel>Crew</SectionLabel>
          </>
        }
        footer={
          <>
            <SectionLabel>Trip links</SectionLabel>
            <LinkSharingList />
          </>
        }
      />
    </Screen>
  );
}
