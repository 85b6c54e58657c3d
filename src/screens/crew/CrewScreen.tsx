import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { isInvite, isReceivedInvite } from '../../../domain/crew/crew';
import { Button, EmptyState, Screen, screenContentStyle } from '../../components/common';
import { CrewListFooter } from '../../components/crew/CrewListFooter';
import { CrewLoadState } from '../../components/crew/CrewLoadState';
import { InviteSheet } from '../../components/crew/InviteSheet';
import { LocationOffNotice } from '../../components/crew/LocationOffNotice';
import { MemberCard } from '../../components/crew/MemberCard';
import { PendingInviteItem } from '../../components/crew/PendingInviteItem';
import { PendingRemovalNotice } from '../../components/crew/PendingRemovalNotice';
import { useCanAddMember } from '../../components/crew/useCanAddMember';
import { useUnexpiredInvites } from '../../components/crew/useUnexpiredInvites';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useAppSelector } from '../../store/hooks';
import { selectActiveMembers, selectPendingRemovals } from '../../store/slices/crewSlice';
import { selectHasLocationPermission } from '../../store/slices/deviceSlice';
import { spacing } from '../../theme';

export function CrewScreen(): ReactElement {
  const navigation = useNavigation();
  const members = useAppSelector(selectActiveMembers);
  const invites = useUnexpiredInvites();
  const [receivedInvites, sentInvites] = partition(invites, isReceivedInvite);
  const removedMembers = useAppSelector(selectPendingRemovals);
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const hasPlus = useHasPlus();
  const canAddMember = useCanAddMember();
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  // A free member only watches, which needs no location.
  const hasLocationNotice = hasPlus && !hasLocationPermission && members.length > 0;
  const hasRemovalNotice = removedMembers.length > 0;

  function startInvite(): void {
    if (canAddMember) {
      setIsInviteSheetOpen(true);
    } else {
      navigation.navigate('Upgrade', { feature: 'crewSize' });
    }
  }

  return (
    <Screen
      title="Crew"
      isTab
      isScrollable={false}
      actions={
        <>
          <Button
            label="Enter code"
            variant="outline"
            isCompact
            onPress={() => navigation.navigate('JoinCrew')}
          />
          <Button label="Invite" icon="person-add" isCompact onPress={startInvite} />
        </>
      }
    >
      <FlatList
        data={[...members, ...receivedInvites, ...sentInvites]}
        keyExtractor={member => member.userId}
        renderItem={({ item, index }) =>
          isInvite(item) ? (
            <PendingInviteItem invite={item} isFirst={index === members.length} />
          ) : (
            <MemberCard member={item} />
          )
        }
        contentContainerStyle={screenContentStyle}
        ListHeaderComponentStyle={styles.section}
        ListHeaderComponent={
          hasLocationNotice || hasRemovalNotice ? (
            <>
              {hasLocationNotice && <LocationOffNotice />}
              {hasRemovalNotice && <PendingRemovalNotice members={removedMembers} />}
            </>
          ) : null
        }
        ListEmptyComponent={
          invites.length > 0 ? null : (
            <CrewLoadState>
              <EmptyState
                icon="people"
                title="No crew yet — invite someone."
                message="Friends and family in your crew can follow each other on the water."
              >
                <Button label="Invite someone" icon="person-add" onPress={startInvite} />
              </EmptyState>
            </CrewLoadState>
          )
        }
        ListFooterComponentStyle={styles.section}
        ListFooterComponent={<CrewListFooter />}
      />
      {isInviteSheetOpen && <InviteSheet onClose={() => setIsInviteSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
