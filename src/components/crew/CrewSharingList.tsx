import type { ReactElement } from 'react';

import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectActiveMembers } from '../../store/slices/crewSlice';
import { Avatar, ListRow, VirtualizedCardList } from '../common';
import { CrewLoadState } from './CrewLoadState';
import { ShareLocationSwitch } from './ShareLocationSwitch';

interface CrewSharingListProps {
  header: ReactElement;
  footer: ReactElement;
}

/** A sharing switch for each member. `header` and `footer` scroll with the list. */
export function CrewSharingList({ header, footer }: CrewSharingListProps): ReactElement {
  const openTab = useOpenTab();
  const members = useAppSelector(selectActiveMembers);
  return (
    <VirtualizedCardList
      header={header}
      items={members}
      getKey={member => member.userId}
      renderRow={member => (
        <ShareLocationSwitch
          member={member}
          title={member.displayName}
          leading={<Avatar userId={member.userId} displayName={member.displayName} size={40} />}
        />
      )}
      emptyRow={
        <CrewLoadState>
          <ListRow
            icon="person-add"
            title="No crew yet"
            subtitle="Invite someone from the Crew tab."
            onPress={() => openTab('Crew')}
          />
        </CrewLoadState>
      }
      footer={footer}
    />
  );
}
