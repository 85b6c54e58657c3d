import { without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useAppSelector } from '../../../store/hooks';
import { selectActiveMembers } from '../../../store/slices/crewSlice';
import { Avatar, ListRow, SwitchRow, VirtualizedCardList } from '../../common';
import { CrewLoadState } from '../../crew/CrewLoadState';
import { InviteSheet } from '../../crew/InviteSheet';
import { FieldErrorText } from './FieldErrorText';
import type { PlanFormControl } from './planFormControl';

interface ContactsListProps {
  control: PlanFormControl;
  header: ReactElement;
  footer: ReactElement;
}

/** The `notifyUserIds` field. The rest of the form scrolls with it, as `header` and `footer`. */
export function ContactsList({ control, header, footer }: ContactsListProps): ReactElement {
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  const members = useAppSelector(selectActiveMembers);
  const { field, fieldState } = useController({ control, name: 'notifyUserIds' });
  return (
    <>
      <VirtualizedCardList
        header={header}
        items={members}
        getKey={({ userId }) => userId}
        renderRow={({ userId, displayName }) => (
          <SwitchRow
            leading={<Avatar userId={userId} displayName={displayName} size={40} />}
            title={displayName}
            isOn={field.value.includes(userId)}
            onChange={isOn =>
              field.onChange(isOn ? [...field.value, userId] : without(field.value, userId))
            }
          />
        )}
        emptyRow={
          <CrewLoadState>
            <ListRow
              icon="person-add"
              title="Invite someone to your crew"
              subtitle="They appear here once they join."
              onPress={() => setIsInviteSheetOpen(true)}
            />
          </CrewLoadState>
        }
        footer={
          <>
            <FieldErrorText message={fieldState.error?.message} />
            {footer}
          </>
        }
      />
      {isInviteSheetOpen && <InviteSheet onClose={() => setIsInviteSheetOpen(false)} />}
    </>
  );
}
