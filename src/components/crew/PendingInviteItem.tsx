import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isReceivedInvite, type CrewInvite } from '../../../domain/crew/crew';
import { spacing } from '../../theme';
import { SectionLabel } from '../common';
import { ReceivedInviteCard } from './ReceivedInviteCard';
import { SentInviteCard } from './SentInviteCard';

interface PendingInviteItemProps {
  invite: CrewInvite;
  isFirst: boolean;
}

export function PendingInviteItem({ invite, isFirst }: PendingInviteItemProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.item}>
      {isFirst && <SectionLabel>Pending invites</SectionLabel>}
      {isReceivedInvite(invite) ? (
        <ReceivedInviteCard
          inviter={invite}
          onAccepted={() => navigation.navigate('CrewJoined', { memberId: invite.userId })}
        />
      ) : (
        <SentInviteCard invite={invite} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
