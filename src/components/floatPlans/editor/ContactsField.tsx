import { without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useAppSelector } from '../../../store/hooks';
import { selectActiveMembers } from '../../../store/slices/crewSlice';
import { Avatar, Card, ListRow, SwitchRow } from '../../common';
import { CrewLoadState } from '../../crew/CrewLoadState';
import { InviteSheet } from '../../crew/InviteSheet';
import { FieldErrorText } from './FieldErrorText';
import type { PlanFormControl } from './planFormControl';

interface ContactsFieldProps {
  control: PlanFormControl;
}

export function ContactsField({ control }: ContactsFieldProps): ReactElement {
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  const members = useAppSelector(selectActiveMembers);
  const { field, fieldState } = useController({ control, name: 'notifyUserIds' });
  return (
    <Card isList>
      {members.length === 0 && (
        <CrewLoadState>
          <ListRow
            icon="person-add"
            title="Invite someone to your crew"
            subtitle="They appear here once they join."
            onPress={() => setIsInviteSheetOpen(true)}
          />
        </CrewLoadState>
      )}
      {members.map(({ userId, displayName }) => (
        <SwitchRow
          key={userId}
          leading={<Avatar userId={userId} displayName={displayName} size={40} />}
          title={displayName}
          isOn={field.value.includes(userId)}
          onChange={isOn =>
            field.onChange(isOn ? [...field.value, userId] : without(field.value, userId))
          }
        />
      ))}
      <FieldErrorText message={fieldState.error?.message} />
      {isInviteSheetOpen && <InviteSheet onClose={() => setIsInviteSheetOpen(false)} />}
    </Card>
  );
}
