import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Inviter } from '../../../domain/crew/endpoints';
import { acceptCrewInvite } from '../../api/crewApi';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { removeCrewMember } from '../../store/thunks/crewThunks';
import { spacing } from '../../theme';
import { Avatar, Button, ButtonRow, Card, ErrorNotice, ListRow } from '../common';
import { useJoinAction } from './useJoinAction';

interface ReceivedInviteCardProps {
  inviter: Inviter;
  onAccepted: () => void;
  onDeclined?: () => void;
}

export function ReceivedInviteCard({
  inviter: { userId, displayName, boatName },
  onAccepted,
  onDeclined,
}: ReceivedInviteCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const { firebase } = useServices();
  const acceptance = useJoinAction(async () => {
    await acceptCrewInvite(firebase, userId);
    onAccepted();
  });

  function declineInvite(): void {
    dispatch(removeCrewMember(userId));
    onDeclined?.();
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar userId={userId} displayName={displayName} />}
        title={`Join ${displayName}’s crew?`}
        subtitle={boatName === null ? undefined : `Aboard ${boatName}`}
      />
      <ErrorNotice message={acceptance.errorMessage} />
      <ButtonRow>
        <Button
          label="Decline"
          variant="outline"
          isDisabled={acceptance.isPending}
          onPress={declineInvite}
        />
        <Button label="Accept" isLoading={acceptance.isPending} onPress={acceptance.runAction} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
});
