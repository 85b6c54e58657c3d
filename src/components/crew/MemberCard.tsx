import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstName } from '../../../domain/format/text';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsCrewBoat } from '../../store/slices/boatsSlice';
import type { LocalCrewMember } from '../../store/slices/crewCommands';
import { removeCrewMember } from '../../store/thunks/crewThunks';
import { spacing } from '../../theme';
import { BoatPhoto, Card, Divider, IconButton, Touchable } from '../common';
import { MemberPlanLink } from '../floatPlans/MemberPlanLink';
import { MemberOptionsSheet } from './MemberOptionsSheet';
import { MemberSummary } from './MemberSummary';
import { MemberToggles } from './MemberToggles';
import { ShareDurationSheet } from './ShareDurationSheet';
import { useShowMemberOnMap } from './useShowMemberOnMap';

interface MemberCardProps {
  member: LocalCrewMember;
}

export function MemberCard({ member }: MemberCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const showMemberOnMap = useShowMemberOnMap();
  const requestConfirmation = useConfirm();
  const hasPlus = useHasPlus();
  const isOnMap = useAppSelector(state => selectIsCrewBoat(state, member.userId));
  const [openSheet, setOpenSheet] = useState<'options' | 'duration' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function showOnMap(): void {
    closeSheet();
    showMemberOnMap(member.userId);
  }

  async function confirmRemoval(): Promise<void> {
    closeSheet();
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.displayName}?`,
      message: `You and ${getFirstName(member.displayName)} will stop sharing locations, private SOS alerts and float plans with each other.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(removeCrewMember(member.userId));
    }
  }

  return (
    <Card isList>
      <View style={styles.header}>
        <Touchable
          accessibilityHint={isOnMap ? 'Shows them on the map' : 'Opens their options'}
          onPress={isOnMap ? showOnMap : () => setOpenSheet('options')}
          style={styles.summary}
        >
          <MemberSummary member={member} />
        </Touchable>
        <IconButton
          icon="more-horiz"
          color="textSecondary"
          label={`Options for ${member.displayName}`}
          onPress={() => setOpenSheet('options')}
        />
      </View>
      <MemberPlanLink memberId={member.userId} />
      <BoatPhoto url={member.boatPhotoUrl} boatName={member.boatName} style={styles.photo} />
      <Divider />
      <MemberToggles member={member} />
      {openSheet === 'options' && (
        <MemberOptionsSheet
          member={member}
          onShowOnMap={isOnMap ? showOnMap : undefined}
          onChangeDuration={
            hasPlus && member.shareLocation ? () => setOpenSheet('duration') : undefined
          }
          onRemove={confirmRemoval}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'duration' && <ShareDurationSheet member={member} onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  summary: { flex: 1, paddingVertical: spacing.md },
  photo: { marginBottom: spacing.md },
});
