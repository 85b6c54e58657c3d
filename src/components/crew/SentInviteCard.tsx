import type { ReactElement } from 'react';

import type { CrewInvite } from '../../../domain/crew/crew';
import { useAppDispatch } from '../../store/hooks';
import { removeCrewMember } from '../../store/thunks/crewThunks';
import { Avatar, Button, Card, ListRow } from '../common';

interface SentInviteCardProps {
  invite: CrewInvite;
}

export function SentInviteCard({
  invite: { userId, displayName },
}: SentInviteCardProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Card isList>
      <ListRow
        leading={<Avatar userId={userId} displayName={displayName} />}
        title={displayName}
        subtitle="Hasn’t accepted yet"
        trailing={
          <Button
            label="Cancel"
            accessibilityLabel={`Cancel the invite for ${displayName}`}
            variant="text"
            isCompact
            onPress={() => dispatch(removeCrewMember(userId))}
          />
        }
      />
    </Card>
  );
}
