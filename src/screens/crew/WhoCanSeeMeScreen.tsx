import type { ReactElement } from 'react';

import { Button, Screen, SectionLabel } from '../../components/common';
import { CrewSharingList } from '../../components/crew/CrewSharingList';
import { SharingSummaryNotice } from '../../components/crew/SharingSummaryNotice';
import { VisibilityOptions } from '../../components/settings/VisibilityOptions';
import { LinkSharingList } from '../../components/shareLinks/LinkSharingList';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSharingSummary } from '../../store/slices/sharingSummary';
import { stopAllSharing } from '../../store/thunks/crewThunks';
import { changeVisibility } from '../../store/thunks/sessionThunks';

export function WhoCanSeeMeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const visibility = useAppSelector(state => selectSharingSummary(state).visibility);

  async function confirmStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop all sharing?',
      message:
        'You’ll be hidden from everyone and your trip links will end. An SOS that you send still includes your position.',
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
      <SharingSummaryNotice />
      <SectionLabel>Nearby boaters</SectionLabel>
      <VisibilityOptions value={visibility} onChange={value => dispatch(changeVisibility(value))} />
      <SectionLabel>Crew</SectionLabel>
      <CrewSharingList />
      <SectionLabel>Trip links</SectionLabel>
      <LinkSharingList />
    </Screen>
  );
}
