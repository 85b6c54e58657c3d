import { without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useOpenTab } from '../../../navigation/useOpenTab';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveMembers } from '../../../store/slices/crewSlice';
import { Avatar, Card, ListRow, SwitchRow } from '../../common';
import { FieldErrorText } from './FieldErrorText';
import type { PlanFormControl } from './planFormControl';

interface ContactsFieldProps {
  control: PlanFormControl;
}

export function ContactsField({ control }: ContactsFieldProps): ReactElement {
  const openTab = useOpenTab();
  const members = useAppSelector(selectActiveMembers);
  const { field, fieldState } = useController({ control, name: 'notifyUserIds' });
  return (
    <Card isList>
      {members.length === 0 && (
        <ListRow
          icon="person-add"
          title="Invite someone to your crew"
          subtitle="Contacts come from your crew. Save this plan, and activate it once they join."
          onPress={() => openTab('Crew')}
        />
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
    </Card>
  );
}
