import { Fragment, type ReactElement } from 'react';

import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectActiveMembers } from '../../store/slices/crewSlice';
import { Avatar, Card, Divider, ListRow } from '../common';
import { CrewLoadState } from './CrewLoadState';
import { ShareLocationSwitch } from './ShareLocationSwitch';

export function CrewSharingList(): ReactElement {
  const openTab = useOpenTab();
  const members = useAppSelector(selectActiveMembers);
  return (
    <Card isList>
      {members.length === 0 && (
        <CrewLoadState>
          <ListRow
            icon="person-add"
            title="No crew yet"
            subtitle="Invite someone from the Crew tab."
            onPress={() => openTab('Crew')}
          />
        </CrewLoadState>
      )}
      {members.map((member, index) => (
        <Fragment key={member.userId}>
          {index > 0 && <Divider />}
          <ShareLocationSwitch
            member={member}
            title={member.displayName}
            leading={<Avatar userId={member.userId} displayName={member.displayName} size={40} />}
          />
        </Fragment>
      ))}
    </Card>
  );
}
